import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SIGNER_NAME = 'EXEMPLO SOFTWARE LTDA:11222333000181';

/** A root, an intermediate authority and a signer, made by OpenSSL in a temporary folder, which also checks signatures. */
export function createCertificates() {
  const folder = mkdtempSync(join(tmpdir(), 'batente-certificates-'));
  const openssl = (command: string, ...more: string[]) =>
    execFileSync('openssl', [...command.split(' '), ...more], { cwd: folder, stdio: 'pipe' });
  const issue = (name: string, commonName: string, options: string) =>
    openssl(
      `req -x509 -newkey rsa:2048 -nodes -days 365 -keyout ${name}.key -out ${name}.pem ${options}`,
      '-subj',
      `/C=BR/O=Teste/CN=${commonName}`,
    );
  issue('root', 'Raiz de Teste', '-utf8');
  issue('authority', 'Autoridade de Certificação', '-utf8 -CA root.pem -CAkey root.key');
  issue('signer', SIGNER_NAME, '-CA authority.pem -CAkey authority.key -addext basicConstraints=CA:FALSE');

  let made = 0;
  function save(bytes: Uint8Array) {
    const path = join(folder, `file-${++made}`);
    writeFileSync(path, bytes);
    return path;
  }

  function opensslAccepts(content: Uint8Array, signature: Uint8Array) {
    const command =
      `cms -verify -cades -binary -inform DER -CAfile root.pem -purpose any -out verified`.split(' ');
    return (
      spawnSync('openssl', [...command, '-in', save(signature), '-content', save(content)], { cwd: folder })
        .status === 0
    );
  }

  return {
    opensslAccepts,
    /** The settings of a `.pfx` file. */
    pfx({ password = 'segredo', options = '-certfile authority.pem' } = {}) {
      const path = join(folder, `${++made}.pfx`);
      openssl(
        `pkcs12 -export -inkey signer.key -in signer.pem ${options}`.trim(),
        '-out',
        path,
        '-passout',
        `pass:${password}`,
      );
      return { SIGNING_PFX: path, SIGNING_PFX_PASSWORD: password };
    },
    /** What pdfsig says, and what OpenSSL says of the signed bytes, since pdfsig also accepts a signature that is not CAdES. */
    checkPdf(bytes: Uint8Array) {
      const pdf = Buffer.from(bytes);
      const report = String(spawnSync('pdfsig', ['-nocert', save(pdf)]).stdout);
      const [, start, end] = /ByteRange \[0 (\d+) (\d+)/.exec(pdf.toString('latin1'))!.map(Number);
      const signature = Buffer.from(pdf.toString('latin1', start + 1, end - 1), 'hex');
      return {
        pdfsig: report.includes('Signature is Valid') && report.includes('Total document signed'),
        openssl: opensslAccepts(Buffer.concat([pdf.subarray(0, start), pdf.subarray(end)]), signature),
      };
    },
    save,
    remove: () => rmSync(folder, { recursive: true }),
  };
}
