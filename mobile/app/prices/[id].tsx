export { EditPriceRuleScreen as default } from '@/features/prices/PriceRuleEditorScreen';
