export { LegalDocumentScreen as default } from '@/features/privacy/LegalDocumentScreen';
