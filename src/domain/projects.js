/** @param {{number: string, name: string} | null | undefined} project */
export function getProjectLabel(project) {
  return project ? `${project.number} ${project.name}` : '';
}
