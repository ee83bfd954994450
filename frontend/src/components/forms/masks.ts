import { mask } from 'react-native-mask-text';

export type Mask = (text: string) => string;

/** Text that is too long for the pattern stays as typed: cutting it would hide the mistake. */
export function maskOf(pattern: string): Mask {
  const places = pattern.replace(/[^9S]/g, '').length;
  const foreign = pattern.includes('S') ? /[^0-9A-Z]/g : /\D/g;
  return (text) => {
    const characters = text.toUpperCase().replace(foreign, '');
    return characters.length > places ? text : mask(characters, pattern);
  };
}

export const masks = {
  cnpj: maskOf('SS.SSS.SSS/SSSS-99'),
  cpf: maskOf('999.999.999-99'),
  pis: maskOf('999.99999.99-9'),
};
