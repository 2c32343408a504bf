/** Returns the fields of a deviation that is linked to `finding`. Its first line becomes the title. */
export function toDeviationFields(form, finding) {
  const [title, ...otherLines] = finding.description.split('\n');
  return {
    title,
    description: otherLines.join('\n').trim(),
    immediateAction: finding.measures,
    photoKeys: finding.photoKeys,
    projectId: form.projectId,
    locationText: form.locationText,
    safetyFormId: form.id,
    sourceItemId: finding.id,
  };
}
