import type { Readings } from './reading.ts';

export const pt: Readings = {
  openness: {
    low: {
      headline: 'Senso prático e pé no chão',
      clause: 'confia em métodos já testados',
      atWork:
        'Prefere o que já mostrou que funciona e gosta mais de dominar um jeito de trabalhar do que de ficar testando outros. Aceita uma mudança quando entende para que ela serve.',
      strengths: 'Resultados constantes, respeito aos padrões e paciência com a rotina.',
      watch:
        'Uma ferramenta ou um processo novo pode levar mais tempo para engrenar. Explicar o motivo e mostrar na prática ajuda.',
      thrives: 'Trabalhos com procedimentos claros, em que o importante é fazer sempre do mesmo jeito.',
      questions: [
        'Conte sobre uma tarefa que você dominou de tanto fazer. O que você percebe que um iniciante deixaria passar?',
        'Pense na última vez em que uma ferramenta ou um processo mudou no trabalho. Como você se adaptou e o que ajudou?',
      ],
    },
    middle: {
      headline: 'Novidade na medida certa',
      atWork:
        'Convive bem com a rotina e adota uma ideia nova quando ela resolve um problema de verdade. Costuma melhorar as coisas aos poucos.',
      strengths: 'Põe em prática as ideias dos outros e distingue uma mudança útil de um modismo.',
      watch: 'Pode esperar que outra pessoa proponha a mudança. Pedir sua opinião faz as ideias aparecerem.',
      thrives: 'Trabalhos com uma base estável e um projeto novo de vez em quando.',
      questions: [
        'Conte sobre uma pequena melhoria que você fez em uma rotina. De onde veio a ideia?',
        'Quando foi a última vez que você teve de escolher entre o jeito de sempre e um novo? Como decidiu?',
      ],
    },
    high: {
      headline: 'Curiosidade e criatividade',
      clause: 'procura jeitos novos de fazer as coisas',
      atWork:
        'Pergunta por que as coisas são feitas assim, aprende por gosto e se anima com problemas sem resposta pronta.',
      strengths: 'Traz ideias, recebe bem as mudanças e liga assuntos de áreas diferentes.',
      watch:
        'Muito tempo de rotina pode desanimar, e uma ideia nova pode tirar a atenção da que está em andamento.',
      thrives: 'Trabalhos com variedade, espaço para experimentar e sempre algo a aprender.',
      questions: [
        'Conte sobre uma ideia sua que foi colocada em prática. O que foi preciso e o que mudou?',
        'Descreva uma fase em que seu trabalho era muito repetitivo. Como você manteve a qualidade?',
      ],
    },
  },
  conscientiousness: {
    low: {
      headline: 'Flexibilidade e improviso',
      clause: 'prefere improvisar a planejar',
      atWork:
        'Começa sem muito plano e ajusta pelo caminho. Responde mais ao que é urgente agora do que a uma lista.',
      strengths: 'Muda de rumo com facilidade e se vira bem quando as instruções estão incompletas.',
      watch: 'Detalhes e prazos distantes podem escapar. Metas curtas e uma lista de conferência ajudam.',
      thrives: 'Trabalhos dinâmicos, com tarefas curtas e resultado que aparece na hora.',
      questions: [
        'Conte sobre um dia em que o plano deu errado e você teve de improvisar. O que você fez?',
        'Pense em uma semana com vários prazos. Como você se organizou? Algo ficou para trás?',
      ],
    },
    middle: {
      headline: 'Cuidado com o que importa',
      atWork:
        'Planeja as tarefas importantes e resolve as outras conforme aparecem. Ajusta o cuidado ao que está em jogo.',
      strengths: 'Equilibra qualidade e rapidez e segue um processo sem se prender a ele.',
      watch:
        'Em épocas corridas, as tarefas menos interessantes podem ficar esperando. Combinar prioridades ajuda.',
      thrives: 'Trabalhos com metas claras e liberdade para escolher como chegar lá.',
      questions: [
        'Dê um exemplo de tarefa que você conferiu duas vezes e de outra em que o básico bastava. Por que a diferença?',
        'Conte sobre uma vez em que havia mais trabalho do que tempo. O que você deixou para depois?',
      ],
    },
    high: {
      headline: 'Método e capricho',
      clause: 'leva até o fim o que planeja',
      atWork:
        'Planeja antes de começar, mantém tudo em ordem e confere o resultado. Trata prazo como promessa.',
      strengths: 'Entregas confiáveis, atenção aos detalhes e pouca necessidade de supervisão.',
      watch: 'Pode gastar tempo demais aperfeiçoando, ou achar difícil delegar e abrir mão de um plano.',
      thrives: 'Trabalhos em que precisão e prazo contam e um erro custa caro.',
      questions: [
        'Conte, passo a passo, um trabalho exigente que você organizou do começo ao fim.',
        'Fale de uma vez em que precisou entregar algo menos caprichado do que queria. Como lidou com isso?',
      ],
    },
  },
  extraversion: {
    low: {
      headline: 'Discrição e foco',
      clause: 'rende mais em ambientes tranquilos',
      atWork:
        'Escuta primeiro e fala depois de pensar. Prefere uma conversa a dois a uma reunião grande e recarrega as energias no silêncio.',
      strengths: 'Concentração por longos períodos, escuta atenta e autonomia.',
      watch:
        'Boas ideias podem se perder em um grupo barulhento. Enviar a pauta antes ou perguntar diretamente ajuda.',
      thrives: 'Trabalhos com poucas interrupções, em equipe pequena ou nos bastidores.',
      questions: [
        'Conte sobre algo que você conseguiu trabalhando por conta própria durante um bom tempo.',
        'Descreva uma vez em que você viu algo que o grupo não tinha visto. Como fez para que ouvissem você?',
      ],
    },
    middle: {
      headline: 'À vontade em grupo ou a sós',
      atWork:
        'Participa quando tem algo a acrescentar e também fica bem trabalhando por conta própria. Ajusta-se às pessoas ao redor.',
      strengths: 'Sabe falar e ouvir e se entende tanto com colegas quietos quanto com os falantes.',
      watch: 'Semanas só de contato com gente, ou sem contato nenhum, podem cansar.',
      thrives: 'Trabalhos que alternam contato com pessoas e tarefas individuais.',
      questions: [
        'Conte sobre uma vez em que você tomou a frente de um grupo e outra em que preferiu dar espaço.',
        'Pense em um dia muito bom de trabalho. Quanto dele foi com pessoas e quanto foi a sós?',
      ],
    },
    high: {
      headline: 'Comunicação e entusiasmo',
      clause: 'ganha energia no contato com pessoas',
      atWork:
        'Puxa conversa, pensa em voz alta e toma a palavra com facilidade. Um lugar movimentado é fonte de energia.',
      strengths: 'Cria vínculos rápido, anima o grupo e fala bem em público.',
      watch:
        'Pode ocupar o espaço de colegas mais quietos, ou perder o ânimo ao passar muito tempo sem companhia.',
      thrives: 'Trabalhos com clientes, equipes e muita conversa.',
      questions: [
        'Conte sobre uma vez em que você conquistou um cliente ou um grupo que tinha acabado de conhecer.',
        'Descreva como foi trabalhar com alguém muito quieto. Como você descobria o que a pessoa pensava?',
      ],
    },
  },
  agreeableness: {
    low: {
      headline: 'Franqueza e senso crítico',
      clause: 'defende sua posição com franqueza',
      atWork:
        'Fala sem rodeios, questiona antes de concordar e não foge de um debate. Põe o resultado à frente de agradar.',
      strengths: 'Negocia com firmeza, aponta problemas cedo e consegue tomar decisões impopulares.',
      watch: 'A franqueza pode soar como dureza. Ouvir o outro lado primeiro faz o recado chegar melhor.',
      thrives:
        'Trabalhos que pedem negociar, fiscalizar ou dizer não, em equipes que valorizam a sinceridade.',
      questions: [
        'Conte sobre uma vez em que você defendeu uma posição que ninguém mais apoiava. Como terminou?',
        'Descreva uma vez em que algo que você disse caiu mal para um colega. O que você fez depois?',
      ],
    },
    middle: {
      headline: 'Parceria com limites',
      atWork:
        'Ajuda de boa vontade e busca o acordo, mas discorda quando o assunto merece. Constrói a confiança com o tempo.',
      strengths: 'Dá retornos sinceros com jeito e leva em conta tanto as pessoas quanto os resultados.',
      watch: 'Pode hesitar entre ceder e insistir quando os papéis não estão claros.',
      thrives: 'Trabalhos entre interesses diferentes, como os de clientes, fornecedores e outras equipes.',
      questions: [
        'Conte sobre um acordo que você ajudou dois lados a fechar.',
        'Pense em uma divergência recente no trabalho. Como você decidiu entre ceder e insistir?',
      ],
    },
    high: {
      headline: 'Acolhimento e parceria',
      clause: 'põe a equipe em primeiro lugar',
      atWork:
        'Percebe quem precisa de uma mão, acredita na boa intenção dos outros e procura a solução que sirva para todos.',
      strengths:
        'Conquista confiança, acalma conflitos e tem paciência com clientes e com quem está chegando.',
      watch: 'Pode assumir tarefas demais, ou guardar uma discordância para manter a paz.',
      thrives: 'Trabalhos de atender, ensinar ou cuidar, em equipes com metas em comum.',
      questions: [
        'Conte sobre uma vez em que você ajudou um colega ou um cliente em um momento difícil.',
        'Descreva uma vez em que precisou dizer não ou dar uma notícia ruim. Como você fez?',
      ],
    },
  },
  stability: {
    low: {
      headline: 'Atenção e sensibilidade',
      clause: 'fica de olho no que pode dar errado',
      atWork:
        'Leva o trabalho muito a sério e sente bastante os prazos, as críticas e os imprevistos. Muitas vezes enxerga um risco antes dos outros.',
      strengths: 'Prepara-se bem, percebe problemas cedo e nota o clima da equipe.',
      watch: 'Pressão constante desgasta. Expectativas claras e retornos específicos e respeitosos ajudam.',
      thrives: 'Trabalhos de ritmo previsível, com liderança acessível, em que a cautela é valorizada.',
      questions: [
        'Conte sobre um problema que você viu chegando antes de todo mundo. O que você fez?',
        'Pense em uma fase muito corrida no trabalho. O que ajudou você a passar por ela, e como a liderança poderia ajudar?',
      ],
    },
    middle: {
      headline: 'Equilíbrio no dia a dia',
      atWork:
        'Lida bem com a pressão comum. Sente os momentos mais duros e retoma o ritmo depois de uma pausa.',
      strengths: 'Leva um problema a sério sem se deixar arrastar por ele.',
      watch: 'Várias semanas difíceis seguidas podem pesar sem que ninguém note. Conversas regulares ajudam.',
      thrives: 'Trabalhos em que os picos de movimento são seguidos de tempo para se recuperar.',
      questions: [
        'Conte sobre um imprevisto que você resolveu bem no trabalho.',
        'Descreva uma crítica que foi difícil de ouvir. O que você fez com ela?',
      ],
    },
    high: {
      headline: 'Calma sob pressão',
      clause: 'mantém a calma sob pressão',
      atWork:
        'Mantém a cabeça no lugar quando algo dá errado, recebe críticas como informação e supera rápido um contratempo.',
      strengths: 'Decide bem na urgência e passa tranquilidade a quem está por perto.',
      watch:
        'A calma pode parecer indiferença, e um risco real ou a preocupação de um colega podem ser subestimados.',
      thrives: 'Trabalhos com urgências, reclamações ou imprevistos frequentes.',
      questions: [
        'Conte sobre o momento de maior pressão que você já viveu no trabalho. O que fez primeiro?',
        'Descreva uma vez em que um colega estava bem mais preocupado do que você. Como você reagiu, e quem tinha razão?',
      ],
    },
  },
};
