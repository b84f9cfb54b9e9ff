import privacyPolicy from '../../../../legal/privacy-policy.json';
import terms from '../../../../legal/terms.json';

export type LegalDocument = typeof terms;

/** The same files back the server's public pages. Keys are the ids in `/legal/[documentId]`. */
export const LEGAL_DOCUMENTS: ReadonlyMap<string, LegalDocument> = new Map([
  ['privacy-policy', privacyPolicy],
  ['terms', terms],
]);

export function fillOperatorPlaceholders(
  text: string,
  operator: { name: string; contactEmail: string },
): string {
  return text
    .replaceAll('{{operatorName}}', () => operator.name)
    .replaceAll('{{operatorEmail}}', () => operator.contactEmail);
}
