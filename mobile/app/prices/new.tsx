export { NewPriceRuleScreen as default } from '@/features/prices/PriceRuleEditorScreen';
