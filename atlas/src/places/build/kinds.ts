import type { Bilingual } from '@bjnav/core/rules';

export interface Kind {
  label: Bilingual;
  /** How likely a driver is to mean a place of this kind, in the points of a search's score. */
  weight: number;
  /** About how far such a place reaches from its position. */
  spanM: number;
  /** Words that ask for the nearest of this kind, whatever it is named. */
  askedForAs: readonly string[];
}

const kind = (zh: string, en: string, weight: number, spanM: number, ...askedForAs: string[]): Kind => ({
  label: { zh, en },
  weight,
  spanM,
  askedForAs,
});

export const KINDS = {
  airport: kind('机场', 'Airport', 24, 3000),
  terminus: kind('火车站', 'Railway station', 24, 700),
  district: kind('行政区', 'District', 20, 15_000),
  university: kind('高校', 'University', 19, 900),
  terminal: kind('航站楼', 'Airport terminal', 17, 700),
  subwayStation: kind('地铁站', 'Subway station', 17, 600, '地铁站', 'subway station'),
  sight: kind('景点', 'Sight', 18, 700),
  museum: kind('博物馆', 'Museum', 17, 400),
  park: kind('公园', 'Park', 16, 1000),
  hospital: kind('医院', 'Hospital', 16, 400, '医院', 'hospital'),
  mall: kind('商场', 'Shopping centre', 16, 300, '商场', 'mall'),
  venue: kind('文体场馆', 'Venue', 14, 300),
  town: kind('城镇', 'Town', 16, 2000),
  railwayStation: kind('火车站', 'Railway station', 14, 700),
  bridge: kind('桥', 'Bridge', 13, 700),
  college: kind('院校', 'College', 12, 400),
  village: kind('村庄', 'Village', 10, 800),
  locality: kind('地名', 'Locality', 10, 800),
  road: kind('道路', 'Road', 8, 1500),
  coachStation: kind('车站', 'Station', 7, 300),
  school: kind('学校', 'School', 9, 200),
  government: kind('机关', 'Public office', 9, 200),
  businessArea: kind('商务区', 'Business area', 9, 300),
  housing: kind('住宅区', 'Housing', 8, 400),
  hotel: kind('酒店', 'Hotel', 8, 150, '酒店', '宾馆', 'hotel'),
  nature: kind('山水', 'Natural feature', 8, 1000),
  worship: kind('宗教场所', 'Place of worship', 9, 200),
  heritage: kind('古迹', 'Historic site', 7, 300),
  office: kind('单位', 'Office', 6, 150),
  building: kind('建筑', 'Building', 5, 100),
  leisure: kind('休闲娱乐', 'Leisure', 5, 100),
  industry: kind('厂区', 'Industrial site', 4, 300),
  clinic: kind('诊所药店', 'Clinic or pharmacy', 4, 60),
  fuel: kind('加油站', 'Petrol station', 4, 60, '加油站', 'petrol station', 'gas station'),
  charging: kind('充电站', 'Charging station', 4, 60, '充电站', '充电桩', 'charging station'),
  parking: kind('停车场', 'Car park', 3, 100, '停车场', 'parking', 'car park'),
  shop: kind('商店', 'Shop', 4, 60),
  food: kind('餐饮', 'Food and drink', 4, 60),
  bank: kind('银行', 'Bank', 4, 60),
  entrance: kind('出入口', 'Entrance', 2, 60),
  busStop: kind('公交站', 'Bus stop', 1, 800),
  other: kind('地点', 'Place', 2, 150),
};

/** Kinds that other places are named after. */
export const LANDMARK_KINDS = new Set([
  KINDS.airport,
  KINDS.university,
  KINDS.sight,
  KINDS.museum,
  KINDS.hospital,
  KINDS.venue,
]);

export const STATION_KINDS = new Set([KINDS.railwayStation, KINDS.subwayStation, KINDS.coachStation, KINDS.busStop]);
