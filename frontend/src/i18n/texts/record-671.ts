import { defineTexts } from '../define-texts';

export const record671 = defineTexts(
  {
    title: 'Ordinance 671',
    intro:
      'Once the record starts, changes to the employer and to employees, and the service’s outages, take NSRs and enter the AFD. Clocking in works the same before and after.',
    ready: 'Ready to start',
    missing_one: '1 item is missing before the record can start',
    missing_other: '{{count}} items are missing before the record can start',
    start: 'Start the 671 record',
    question: 'Start the 671 record?',
    questionText: 'The establishment and each of its employees take an NSR now. This cannot be undone.',
    confirm: 'Start',
    done: 'The record has started',
    started: 'Started on {{date}}, at NSR {{nsr}}',
    startedText:
      'Changes to the employer and to employees, and the service’s outages, are in the AFD. A missing CPF or certificate never stops a punch.',
    notCertified: 'Batente is not certified. Take legal advice before relying on it as the official record.',
    states: {
      inPlace: 'in place',
      missing: 'missing',
      unsigned: 'nothing is signed',
      attention: 'needs attention',
      unknown: 'check it yourself',
    },
    address: {
      title: 'Establishment’s address',
      who: 'Enter it here when starting, or in Establishments.',
    },
    cpfs: {
      title: 'CPFs',
      who: 'Enter one for each employee and each HR manager, in Employees.',
      sealedWithout:
        'Some punches of this period were made with no CPF on record, and the AFD has the PIS in its place. Hand over the ordinance 1510 AFD too.',
      without_zero: 'Everyone has a CPF.',
      without_one: '1 person has no CPF.',
      without_other: '{{count, number}} people have no CPF.',
    },
    inpiNumber: {
      title: 'INPI registration',
      who: 'Whoever runs the server registers the program with the INPI and sets RECORDER_NUMBER.',
    },
    developer: {
      title: 'Developer',
      who: 'Whoever runs the server sets DEVELOPER_NAME, DEVELOPER_ID and DEVELOPER_EMAIL.',
    },
    certificate: {
      title: 'ICP-Brasil certificate',
      who: 'Whoever runs the server obtains it in the developer’s name and sets SIGNING_PFX.',
      none: 'The record can start without one, but files and receipts come unsigned.',
      valid: '{{name}}, valid until {{date}}.',
      expired: '{{name}}, expired on {{date}}. Files and receipts come unsigned.',
      noChain: 'Its file lacks the certificates of its authorities, so a checker may refuse the signatures.',
    },
    attestation: {
      title: 'Technical attestation',
      who: 'The developer’s legal and technical officers sign it for your company, which must keep it. The ordinance forbids using the system without it.',
    },
  },
  {
    title: 'Portaria 671',
    intro:
      'Iniciado o registro, as alterações do empregador e dos funcionários e as interrupções do serviço recebem NSR e entram no AFD. O ponto funciona igual antes e depois.',
    ready: 'Tudo pronto para iniciar',
    missing_one: 'Falta 1 item para iniciar o registro',
    missing_other: 'Faltam {{count}} itens para iniciar o registro',
    start: 'Iniciar o registro da 671',
    question: 'Iniciar o registro da 671?',
    questionText: 'O estabelecimento e cada funcionário dele recebem um NSR agora. Não é possível desfazer.',
    confirm: 'Iniciar',
    done: 'Registro iniciado',
    started: 'Iniciado em {{date}}, no NSR {{nsr}}',
    startedText:
      'As alterações do empregador e dos funcionários e as interrupções do serviço entram no AFD. A falta de CPF ou de certificado nunca impede uma marcação.',
    notCertified:
      'O Batente não é homologado. Consulte sua assessoria jurídica antes de adotá-lo como registro oficial.',
    states: {
      inPlace: 'em ordem',
      missing: 'pendente',
      unsigned: 'sem assinatura',
      attention: 'requer atenção',
      unknown: 'a conferir',
    },
    address: {
      title: 'Endereço do estabelecimento',
      who: 'Informe aqui, ao iniciar, ou em Estabelecimentos.',
    },
    cpfs: {
      title: 'CPFs',
      who: 'Cadastre em Funcionários o CPF de cada pessoa, inclusive o seu.',
      sealedWithout:
        'Há marcações deste período feitas sem CPF cadastrado, e o AFD traz o PIS no lugar dele. Entregue também o AFD da Portaria 1510.',
      without_zero: 'Todos têm CPF.',
      without_one: '1 pessoa está sem CPF.',
      without_other: '{{count, number}} pessoas estão sem CPF.',
    },
    inpiNumber: {
      title: 'Registro no INPI',
      who: 'Quem administra o servidor registra o programa no INPI e configura RECORDER_NUMBER.',
    },
    developer: {
      title: 'Desenvolvedor',
      who: 'Quem administra o servidor configura DEVELOPER_NAME, DEVELOPER_ID e DEVELOPER_EMAIL.',
    },
    certificate: {
      title: 'Certificado ICP-Brasil',
      who: 'Quem administra o servidor o obtém em nome do desenvolvedor e configura SIGNING_PFX.',
      none: 'O registro pode começar sem ele, mas arquivos e comprovantes saem sem assinatura.',
      valid: '{{name}}, válido até {{date}}.',
      expired: '{{name}}, vencido em {{date}}. Arquivos e comprovantes saem sem assinatura.',
      noChain: 'O arquivo não traz a cadeia de certificação, e um verificador pode recusar as assinaturas.',
    },
    attestation: {
      title: 'Atestado técnico e termo de responsabilidade',
      who: 'Os responsáveis legal e técnico do desenvolvedor o assinam para a sua empresa, que deve guardá-lo. A portaria proíbe usar o sistema sem ele.',
    },
  },
);
