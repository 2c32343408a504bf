/** Checks the content of each file that a server record refers to, and of each file on a phone. */
export async function checkMedia(simulation, serverRecords) {
  const {ledger, phones, statistics} = simulation;
  const recordsText = JSON.stringify([...serverRecords.values()]);
  const violations = [];
  for (const [key, content] of ledger.contentsByMediaKey) {
    if (recordsText.includes(key)) {
      statistics.addCount('files compared on the server');
      const {body} = await simulation.sendDirectly(phones[0], {
        path: `/media/${key}`,
      });
      if (!body.equals(content)) {
        violations.push(`the server's file ${key} is missing or altered`);
      }
    }
    for (const {name, services, workspace} of phones) {
      const {media} = workspace;
      if (await media.hasFile(key)) {
        const base64 = await services.files.readBase64(media.getPath(key));
        if (base64 !== content.toString('base64')) {
          violations.push(`the file ${key} on ${name} is altered`);
        }
      }
    }
  }
  return violations;
}
