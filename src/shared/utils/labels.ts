/** Joins the labels that are present into one line, such as a row's subtitle. */
export function joinLabels(
  ...labels: (string | null | undefined | false)[]
): string {
  return labels.filter(Boolean).join(' · ');
}
