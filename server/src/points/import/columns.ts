export const POINT_COLUMNS = {
  id: { aliases: ['编号'] },
  kind: { aliases: ['type', '类型', '类别'], required: true },
  title: { aliases: ['name', '名称', '标题'], required: true },
  rule: { aliases: ['description', 'text', '规则', '说明'] },
  titleEn: { aliases: ['nameEn', '英文名称'] },
  ruleEn: { aliases: ['descriptionEn', '英文说明'] },
  lat: { aliases: ['latitude', '纬度'], required: true },
  lng: { aliases: ['lon', 'long', 'longitude', '经度'], required: true },
  direction: { aliases: ['heading', '方向'] },
  activeHours: { aliases: ['hours', '时段', '限行时段', '限行时间'] },
  appliesTo: { aliases: ['vehicles', '适用车辆', '适用车型', '限行车辆'] },
  validFrom: { aliases: ['start date', '开始日期', '生效日期'] },
  validTo: { aliases: ['valid until', 'end date', '结束日期', '截止日期'] },
};
export type PointColumn = keyof typeof POINT_COLUMNS;

/** One point as a file gives it, whatever the file's format. */
export interface PointRecord {
  /** `Line 7` or `Feature 7`. */
  place: string;
  cells: Partial<Record<PointColumn, string>>;
}
