import type { Tags } from '../pack';

/** For each kind of place, one landmark a line: `name lat,lng English name`. */
export const SAMPLE_LANDMARKS: [tags: Tags, landmarks: string][] = [
  [
    { railway: 'station' },
    `北京南站 39.8637,116.3727 Beijing South Railway Station
    北京西站 39.8935,116.3152 Beijing West Railway Station
    北京站 39.9015,116.4210 Beijing Railway Station
    北京北站 39.9450,116.3470 Beijing North Railway Station
    北京朝阳站 39.9430,116.5020 Beijing Chaoyang Railway Station
    北京丰台站 39.8500,116.2960 Beijing Fengtai Railway Station
    清河站 40.0400,116.3090 Qinghe Railway Station`,
  ],
  [
    { aeroway: 'aerodrome' },
    `北京首都国际机场 40.0560,116.6060 Beijing Capital International Airport
    北京大兴国际机场 39.5150,116.4100 Beijing Daxing International Airport`,
  ],
  [
    { railway: 'station', station: 'subway' },
    `国贸 39.9078,116.4600 Guomao
    西单 39.9070,116.3680 Xidan
    王府井 39.9070,116.4050 Wangfujing
    东直门 39.9400,116.4290 Dongzhimen
    西直门 39.9390,116.3470 Xizhimen
    中关村 39.9830,116.3100 Zhongguancun
    五道口 39.9915,116.3320 Wudaokou
    三元桥 39.9600,116.4510 Sanyuanqiao
    公主坟 39.9065,116.3000 Gongzhufen
    双井 39.8925,116.4600 Shuangjing
    大望路 39.9075,116.4700 Dawanglu
    团结湖 39.9325,116.4590 Tuanjiehu
    安贞门 39.9760,116.4020 Anzhenmen
    木樨园 39.8590,116.3945 Muxiyuan
    白石桥南 39.9310,116.3200 Baishiqiao South
    望京 39.9970,116.4640 Wangjing
    天通苑北 40.0820,116.4040 Tiantongyuan North
    立水桥 40.0520,116.4050 Lishuiqiao
    西二旗 40.0510,116.2930 Xi'erqi
    生命科学园 40.0870,116.2880 Life Science Park
    来广营 40.0250,116.4615 Laiguangying
    国展 40.0520,116.5360 China International Exhibition Center
    管庄 39.9080,116.5930 Guanzhuang
    传媒大学 39.9080,116.5490 Communication University of China
    常营 39.9245,116.5940 Changying
    通州北苑 39.9075,116.6310 Tongzhou Beiyuan
    潞城 39.9040,116.7420 Lucheng
    荣京东街 39.7930,116.5070 Rongjing Dongjie
    瀛海 39.7610,116.4460 Yinghai
    黄村西大街 39.7340,116.3260 Huangcun Xidajie
    良乡大学城 39.7340,116.1700 Liangxiang University Town
    古城 39.9062,116.1840 Gucheng
    苹果园 39.9300,116.1720 Pingguoyuan
    顺义 40.1290,116.6530 Shunyi
    昌平 40.2120,116.2280 Changping`,
  ],
  [
    { tourism: 'attraction' },
    `天安门 39.9073,116.3912 Tiananmen
    故宫博物院 39.9160,116.3908 Palace Museum
    景山公园 39.9240,116.3904 Jingshan Park
    雍和宫 39.9450,116.4110 Lama Temple
    南锣鼓巷 39.9350,116.3970 Nanluoguxiang
    鼓楼 39.9393,116.3897 Drum Tower
    中国国家博物馆 39.9037,116.3952 National Museum of China
    国家大剧院 39.9033,116.3836 National Centre for the Performing Arts
    首都博物馆 39.9050,116.3360 Capital Museum
    北京动物园 39.9400,116.3290 Beijing Zoo
    香山公园 39.9900,116.1870 Fragrant Hills Park
    798艺术区 39.9830,116.4890 798 Art District
    北京环球度假区 39.8540,116.6700 Universal Beijing Resort
    北京欢乐谷 39.8650,116.4900 Happy Valley Beijing
    卢沟桥 39.8490,116.2130 Marco Polo Bridge`,
  ],
  [
    { leisure: 'stadium' },
    `国家体育场 39.9915,116.3905 National Stadium
    国家游泳中心 39.9915,116.3840 National Aquatics Centre
    工人体育场 39.9295,116.4410 Workers' Stadium
    五棵松体育馆 39.9100,116.2745 Wukesong Arena`,
  ],
  [
    { amenity: 'university' },
    `清华大学 40.0020,116.3200 Tsinghua University
    北京大学 39.9915,116.3050 Peking University
    中国人民大学 39.9695,116.3090 Renmin University of China
    北京航空航天大学 39.9805,116.3420 Beihang University
    北京师范大学 39.9605,116.3590 Beijing Normal University
    北京理工大学 39.9585,116.3110 Beijing Institute of Technology
    中国传媒大学 39.9115,116.5510 Communication University of China
    北京工业大学 39.8740,116.4750 Beijing University of Technology`,
  ],
  [
    { amenity: 'hospital' },
    `北京协和医院 39.9110,116.4100 Peking Union Medical College Hospital
    北京大学第三医院 39.9815,116.3530 Peking University Third Hospital
    北京儿童医院 39.9115,116.3480 Beijing Children's Hospital
    北京同仁医院 39.9015,116.4115 Beijing Tongren Hospital
    中日友好医院 39.9730,116.4200 China-Japan Friendship Hospital
    北京朝阳医院 39.9245,116.4470 Beijing Chaoyang Hospital
    解放军总医院 39.9030,116.2710 PLA General Hospital
    北京潞河医院 39.9010,116.6530 Beijing Luhe Hospital`,
  ],
  [
    { shop: 'mall' },
    `三里屯太古里 39.9340,116.4480 Taikoo Li Sanlitun
    朝阳大悦城 39.9235,116.5120 Chaoyang Joy City
    西单大悦城 39.9095,116.3668 Xidan Joy City
    北京SKP 39.9090,116.4725 SKP Beijing
    颐堤港 39.9690,116.4850 Indigo
    通州万达广场 39.9045,116.6360 Tongzhou Wanda Plaza
    西红门荟聚 39.7870,116.3220 Livat Xihongmen
    蓝色港湾 39.9480,116.4690 Solana`,
  ],
  [
    { landuse: 'commercial' },
    `望京SOHO 39.9950,116.4745 Wangjing SOHO
    银河SOHO 39.9200,116.4260 Galaxy SOHO
    中国国际贸易中心 39.9100,116.4530 China World Trade Center
    金融街 39.9150,116.3540 Financial Street
    中关村软件园 40.0480,116.2840 Zhongguancun Software Park
    丽泽商务区 39.8640,116.3220 Lize Business District
    总部基地 39.8230,116.2870 Advanced Business Park`,
  ],
  [
    { place: 'town' },
    `回龙观 40.0820,116.3300 Huilongguan
    亦庄 39.7980,116.4950 Yizhuang
    良乡 39.7350,116.1320 Liangxiang
    门头沟 39.9390,116.1000 Mentougou
    怀柔 40.3150,116.6300 Huairou
    小汤山 40.1780,116.3980 Xiaotangshan
    漷县 39.7790,116.7500 Huoxian
    燕郊 39.9400,116.8250 Yanjiao`,
  ],
];
