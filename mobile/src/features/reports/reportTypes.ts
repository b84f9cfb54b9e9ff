import type { ApiSchema } from '@/api/types';

export type Report = ApiSchema<'Report'>;
export type SubPeriod = ApiSchema<'SubPeriod'>;
export type SubPeriodUnit = ApiSchema<'SubPeriodUnit'>;
export type HeatmapCell = ApiSchema<'HeatmapCell'>;
export type PeriodComparison = ApiSchema<'PeriodComparison'>;
export type ComparedFigures = ApiSchema<'ComparedFigures'>;
