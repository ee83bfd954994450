import type { Translated } from '../language.ts';

export interface ErrorDefinition extends Translated {
  /** The HTTP status; 400 when absent. */
  status?: number;
  /** The form field that the message belongs beside. */
  field?: string;
}

export function defineErrors<Code extends string>(
  errors: Record<Code, ErrorDefinition>,
): Record<Code, ErrorDefinition> {
  return errors;
}

export const commonErrors = defineErrors({
  invalid_request: { en: 'Some of the data is not valid.', pt: 'Alguns dados não são válidos.' },
  invalid: { en: 'This value is not valid.', pt: 'Este valor não é válido.' },
  required: { en: 'Fill in this field.', pt: 'Preencha este campo.' },
  too_long: { en: 'This is too long.', pt: 'Está longo demais.' },
  invalid_text: {
    en: 'The text has characters that cannot be stored.',
    pt: 'O texto tem caracteres que não podem ser guardados.',
  },
  invalid_email: {
    en: 'Type an e-mail like name@company.com.',
    pt: 'Digite um e-mail como nome@empresa.com.br.',
  },
  invalid_date: { en: 'This date is not valid.', pt: 'Esta data não é válida.' },
  invalid_time: { en: 'Type a time like 08:00.', pt: 'Digite um horário como 08:00.' },
  invalid_period: { en: 'The period ends before it starts.', pt: 'O período termina antes de começar.' },
  invalid_timezone: { en: 'This time zone does not exist.', pt: 'Este fuso horário não existe.' },
  invalid_cnpj: {
    en: 'This CNPJ is not valid. Check its 14 characters.',
    pt: 'Este CNPJ não é válido. Confira os 14 caracteres.',
  },
  invalid_cpf: {
    en: 'This CPF is not valid. Check its 11 digits.',
    pt: 'Este CPF não é válido. Confira os 11 dígitos.',
  },
  invalid_pis: {
    en: 'This PIS is not valid. Check its 11 digits.',
    pt: 'Este PIS não é válido. Confira os 11 dígitos.',
  },
  signed_out: { status: 401, en: 'Sign in to continue.', pt: 'Entre para continuar.' },
  session_expired: {
    status: 401,
    en: 'Your sign-in has expired. Sign in again.',
    pt: 'Seu acesso expirou. Entre novamente.',
  },
  forbidden: {
    status: 403,
    en: 'You do not have permission to do this.',
    pt: 'Você não tem permissão para fazer isso.',
  },
  person_inactive: {
    status: 403,
    en: 'This account was deactivated. Contact HR.',
    pt: 'Esta conta foi desativada. Procure o RH.',
  },
  refused: {
    en: 'The server refused this. If it goes on, update the app or contact HR.',
    pt: 'O servidor recusou o envio. Se continuar, atualize o aplicativo ou procure o RH.',
  },
  not_found: { status: 404, en: 'This record was not found.', pt: 'Este registro não foi encontrado.' },
  edit_conflict: {
    status: 409,
    en: 'This record was changed while you were editing it. Nothing was saved.',
    pt: 'Este registro foi alterado enquanto você o editava. Nada foi salvo.',
  },
  earlier_send_saved: {
    status: 409,
    en: 'Your earlier try did arrive and was saved, without what you changed since. Check it before sending again.',
    pt: 'Sua tentativa anterior chegou e foi salva, sem o que você alterou depois. Confira antes de enviar de novo.',
  },
  earlier_send_running: {
    status: 409,
    en: 'Your earlier try is still being saved. Try again in a moment.',
    pt: 'Sua tentativa anterior ainda está sendo salva. Tente de novo em instantes.',
  },
  earlier_send_unconfirmed: {
    status: 409,
    en: 'Your earlier try may have been saved. Check before sending again.',
    pt: 'Sua tentativa anterior pode ter sido salva. Confira antes de enviar de novo.',
  },
  too_large: { status: 413, en: 'The request is too large.', pt: 'O envio é grande demais.' },
  server_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    pt: 'Algo deu errado no servidor. Tente de novo.',
  },
  unexpected: { status: 500, en: 'Something went wrong. Try again.', pt: 'Algo deu errado. Tente de novo.' },
  unreachable: {
    status: 503,
    en: 'The server cannot be reached. Check your connection and try again.',
    pt: 'Não foi possível falar com o servidor. Confira sua conexão e tente de novo.',
  },
});
