import { defineTexts } from '../define-texts';

export const device = defineTexts(
  {
    title: 'Check this device',
    intro:
      'Tries everything that clocking in needs, in about a minute. The result holds no photo, position or name, so it can be sent to whoever helps you.',
    run: { waiting: 'Start the check', running: 'Checking…', done: 'Check again' },
    share: 'Share the result',
    fileName: 'batente-device-check.txt',
    allWell: 'Everything works on this device.',
    troubles_one: 'One item needs attention.',
    troubles_other: '{{count}} items need attention.',
    verdicts: { ok: 'Works', warning: 'Attention', failed: 'Failed' },
    checks: {
      camera: 'Camera',
      faceEngine: 'Face check',
      ocrEngine: 'Document reading',
      location: 'Location',
      clock: 'Date and time',
      zones: 'Time zones',
      secrets: 'Secure store',
      storage: 'Storage for punches',
      server: 'Server',
    },
    findings: {
      cameraOk: '{{fps}} frames a second.',
      cameraSlow:
        'Only {{fps}} frames a second. Turn off battery saving, find more light, and follow the face prompt slowly.',
      cameraDenied:
        'The camera is not allowed. Allow it for Batente in the settings of the device or browser.',
      cameraMissing: 'No camera was found. Clock in on another device.',
      cameraFailed: 'The camera gave no picture. Close other apps that use it, and check again.',
      faceEngineOk: 'It started in {{seconds}} s, and searched a picture in {{ms}} ms.',
      faceEngineSlow:
        'Searching a picture took {{ms}} ms. Close other apps and turn off battery saving, or clock in by QR code.',
      faceEngineFailed:
        'It did not start. Connect to the internet, and update the browser or Android System WebView. Meanwhile, clock in by QR code.',
      ocrEngineOk: 'It read a sample in {{seconds}} s.',
      ocrEngineMisread: 'It misread a sample. Check each number and date that it suggests.',
      ocrEngineFailed:
        'It did not start. Connect to the internet, and update the browser or Android System WebView. Meanwhile, type the details of documents.',
      locationOk: 'Accurate to {{metres}} m, found in {{seconds}} s.',
      locationApproximate:
        'Accurate only to {{metres}} m. Allow precise location for Batente, and try near a window.',
      locationMocked: 'Another app is faking the position, so punches are flagged. Turn that app off.',
      locationDenied: 'Location is off or not allowed. Turn it on, and allow it for Batente in the settings.',
      locationFailed: 'No position came in 20 s. Turn Wi-Fi on, and try outdoors or near a window.',
      clockOk: '{{seconds}} s from the server’s time.',
      clockWrong: '{{minutes}} min from the server’s time. Turn on automatic date and time.',
      clockFailed: 'It could not be compared with the server’s time. Check again with a connection.',
      zonesOk: 'Brazil’s time zones are worked out correctly.',
      zonesFailed:
        'This device may show wrong times, though punches are recorded correctly. Update its system.',
      secretsOk: 'It keeps the sign-in and the face template.',
      secretsFailed:
        'The sign-in and the face template cannot be kept. Leave private browsing, use the https address, or restart the device.',
      storageOk: 'Punches made offline stay until they are sent.',
      storageMayBeCleared:
        'The browser may erase the sign-in and unsent punches. To prevent it, choose “Install” or “Add to Home Screen” in the browser’s menu.',
      storageFailed: 'Punches cannot be saved. Free some space, or leave private browsing.',
      serverOk: 'It answered in {{ms}} ms.',
      serverSlow: 'It took {{seconds}} s to answer. Try another network.',
      serverFailed: 'It did not answer. Check the connection, and tell HR if other sites open.',
    },
    newVersion: { text: 'A new version is ready.', reload: 'Reload' },
    install: { title: 'Install Batente on this device', dismiss: 'Got it' },
  },
  {
    title: 'Verificar este aparelho',
    intro:
      'Testa, em cerca de um minuto, tudo o que é preciso para bater o ponto. O resultado não tem foto, posição nem nome, e pode ser enviado a quem for ajudar você.',
    run: { waiting: 'Começar a verificação', running: 'Verificando…', done: 'Verificar de novo' },
    share: 'Compartilhar resultado',
    fileName: 'batente-verificacao-do-aparelho.txt',
    allWell: 'Tudo funciona neste aparelho.',
    troubles_one: 'Um item precisa de atenção.',
    troubles_other: '{{count}} itens precisam de atenção.',
    verdicts: { ok: 'Funciona', warning: 'Atenção', failed: 'Falhou' },
    checks: {
      camera: 'Câmera',
      faceEngine: 'Conferência facial',
      ocrEngine: 'Leitura de documentos',
      location: 'Localização',
      clock: 'Data e hora',
      zones: 'Fusos horários',
      secrets: 'Armazenamento seguro',
      storage: 'Espaço para marcações',
      server: 'Servidor',
    },
    findings: {
      cameraOk: '{{fps}} quadros por segundo.',
      cameraSlow:
        'Só {{fps}} quadros por segundo. Desligue a economia de bateria, procure mais luz e siga devagar as instruções da biometria.',
      cameraDenied:
        'A câmera não está liberada. Permita o acesso do Batente nas configurações do aparelho ou do navegador.',
      cameraMissing: 'Nenhuma câmera foi encontrada. Bata o ponto em outro aparelho.',
      cameraFailed: 'A câmera não deu imagem. Feche outros aplicativos que a usam e verifique de novo.',
      faceEngineOk: 'Iniciou em {{seconds}} s e analisou uma imagem em {{ms}} ms.',
      faceEngineSlow:
        'Analisar uma imagem levou {{ms}} ms. Feche outros aplicativos e desligue a economia de bateria, ou bata o ponto por QR code.',
      faceEngineFailed:
        'Não iniciou. Conecte-se à internet e atualize o navegador ou o Android System WebView. Enquanto isso, bata o ponto por QR code.',
      ocrEngineOk: 'Leu uma amostra em {{seconds}} s.',
      ocrEngineMisread: 'Leu uma amostra com erro. Confira cada número e data sugeridos.',
      ocrEngineFailed:
        'Não iniciou. Conecte-se à internet e atualize o navegador ou o Android System WebView. Enquanto isso, digite os dados dos documentos.',
      locationOk: 'Precisão de {{metres}} m, obtida em {{seconds}} s.',
      locationApproximate:
        'Precisão de apenas {{metres}} m. Permita a localização precisa para o Batente e tente perto de uma janela.',
      locationMocked:
        'Outro aplicativo está simulando a posição, e as marcações recebem um alerta. Desative esse aplicativo.',
      locationDenied:
        'A localização está desligada ou não foi liberada. Ative-a e permita o acesso do Batente nas configurações do aparelho.',
      locationFailed:
        'Nenhuma posição chegou em 20 s. Ligue o Wi-Fi e tente ao ar livre ou perto de uma janela.',
      clockOk: '{{seconds}} s de diferença para o horário do servidor.',
      clockWrong:
        '{{minutes}} min de diferença para o horário do servidor. Ative a data e a hora automáticas.',
      clockFailed: 'Não foi possível comparar com o horário do servidor. Verifique de novo com conexão.',
      zonesOk: 'Os fusos do Brasil são calculados corretamente.',
      zonesFailed:
        'Este aparelho pode mostrar horários errados, embora as marcações sejam registradas corretamente. Atualize o sistema.',
      secretsOk: 'Guarda o acesso e a biometria facial.',
      secretsFailed:
        'Não é possível guardar o acesso e a biometria facial. Saia da navegação anônima, use o endereço https ou reinicie o aparelho.',
      storageOk: 'As marcações feitas sem conexão ficam guardadas até serem enviadas.',
      storageMayBeCleared:
        'O navegador pode apagar o acesso e as marcações não enviadas. Para evitar isso, escolha “Instalar” ou “Adicionar à Tela de Início” no menu do navegador.',
      storageFailed: 'Não é possível salvar marcações. Libere espaço ou saia da navegação anônima.',
      serverOk: 'Respondeu em {{ms}} ms.',
      serverSlow: 'Levou {{seconds}} s para responder. Tente outra rede.',
      serverFailed: 'Não respondeu. Confira a conexão e avise o RH se outros sites abrirem.',
    },
    newVersion: { text: 'Há uma nova versão.', reload: 'Recarregar' },
    install: { title: 'Instale o Batente neste aparelho', dismiss: 'Entendi' },
  },
);
