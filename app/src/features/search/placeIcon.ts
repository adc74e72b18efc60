import type { PlaceResult } from '@bjnav/core/api';
import type { IconName } from '@/components/ui';

const ICONS: [IconName, RegExp][] = [
  ['airplane', /^(机场|航站楼|Airport)/],
  ['train', /^(火车站|Railway)/],
  ['subway', /^(地铁站|Subway)/],
  ['bus', /^(车站|公交站|Station|Bus stop)/],
  ['trail-sign', /^(道路|桥|Road|Bridge)/],
  ['car', /^(停车场|加油站|充电站|Car park|Petrol|Charging)/],
  ['school', /^(高校|院校|学校|University|College|School)/],
  ['medkit', /^(医院|诊所|Hospital|Clinic)/],
  ['leaf', /^(公园|山水|Park|Natural)/],
  ['camera', /^(景点|博物馆|古迹|Sight|Museum|Historic)/],
  ['bag-handle', /^(商场|商店|Shop)/],
  ['restaurant', /^(餐饮|Food)/],
  ['bed', /^(酒店|Hotel)/],
  ['home', /^(住宅区|村庄|Housing|Village)/],
  ['business', /^(商务区|机关|单位|建筑|Business|Public office|Office|Building)/],
];

/** An address line opens with the kind of place. */
export const placeIcon = ({ address }: PlaceResult): IconName =>
  ICONS.find(([, kinds]) => kinds.test(address))?.[0] ?? 'location';
