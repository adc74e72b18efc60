import { ANY_DISTRICT } from '../readQuery';

const OWNER = new RegExp(
  `^(?:.+(?:大学|科学院)(?:附属)?(?=.{2,}医院))?(?:北京市?|中国(?:国家)?|国家|中央|中华)?(?:${ANY_DISTRICT})?`,
);
const KIND_WORD =
  /(?:(?:遗址|森林)?公园|(?:风景|名胜|景|艺术)区|长城|博物[院馆]|大学|地铁站|航站楼|购物中心|广场|大厦|小区|街道|地区|[镇乡]|(?<=大学|学院).*校区)$/;
const ONLY_A_KIND = /^(?:.|大学|(?:第.)?医院|银行|饭店|宾馆|酒店|中学|小学|公园|大厦)?$/;

/** Where the part of a Chinese name lies that people say: 协和医院 in 北京协和医院, 清华 in 清华大学. */
export function coreOf(name: string): [start: number, end: number] {
  const start = OWNER.exec(name)?.[0].length ?? 0;
  if (ONLY_A_KIND.test(name.slice(start))) return [0, name.length];
  const end = KIND_WORD.exec(name)?.index ?? name.length;
  return [start, end - start >= 2 ? end : name.length];
}
