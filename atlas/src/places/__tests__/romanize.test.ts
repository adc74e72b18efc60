import { expect, test } from 'vitest';
import { romanize } from '../build/romanize';

test.each(
  Object.entries({
    中关村东路: 'Zhongguancun East Road',
    东长安街: "East Chang'an Avenue",
    平安里西大街: "Ping'anli West Avenue",
    北京南站路: 'Beijing South Station Road',
    朝阳公园南路: 'Chaoyang Park South Road',
    酒仙桥路: 'Jiuxianqiao Road',
    洋桥北里: 'Yangqiao Beili',
    十里堡路: 'Shilipu Road',
    北四环西路辅路: 'North 4th Ring West Road service road',
    六环路: '6th Ring Road',
    西环路: 'Xihuan Road',
    首都机场高速公路: 'Capital Airport Expressway',
    G6辅路: 'G6 service road',
    '798西路': '798 West Road',
    百花深处: 'Baihuashenchu',
    'Zhufang Lu': '',
  }),
)('%s is %j', (name, english) => expect(romanize(name)).toBe(english));
