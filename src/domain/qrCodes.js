const CODE_PATTERN = /^feltvern:\/\/(machine|site)\/([\w-]+)(?:\/([\w-]+))?$/;

export function formatMachineCode(machine) {
  return `feltvern://machine/${machine.id}`;
}

export function formatSiteCode(site) {
  return `feltvern://site/${site.id}/${site.qrToken}`;
}

/** @returns {{entity: 'machine' | 'site', id: string, qrToken?: string} | null} Null for any other code. */
export function parseCode(code) {
  const match = CODE_PATTERN.exec(code.trim());
  return match && {entity: match[1], id: match[2], qrToken: match[3]};
}
