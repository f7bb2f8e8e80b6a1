import { firstTitles, search, shipped } from './testing/shippedSearch';

// prettier-ignore
const ASKED = {
  'a sign or a function’s name': { sin: '正弦', tan: '正切', 'cos是什么': '余弦', 'x1+x2等于什么': '根与系数' },
  'punctuation': { '勾股定理？': '勾股定理', '“勾股定理”': '勾股定理', '《垂径定理》。': '垂径定理', '（方差）': '方差' },
  'words left out or put in': {
    勾股定理证明: '勾股定理的证明', 圆的面积公式: '圆的周长和面积', 有理数加法: '有理数的加法', 韦达定理公式: '根与系数',
    反比例函数的性质: '反比例函数的图象和性质', 一次函数性质: '一次函数的图象和性质', 二次函数的顶点坐标: '顶点坐标',
    反比例函数k的几何意义: '几何意义', 分式方程解法: '分式方程及其解法', '30度角的正弦值': '特殊角',
  },
  'another word for the same': {
    一次函数图像性质: '一次函数的图象和性质', 二次函数最大值: '最大值与最小值', 二次函数最低点: '最值', 长方形对角线: '矩形的性质',
    怎么证明两条直线平行: '平行线的判定', 三角形三个角加起来: '内角和',
  },
  'a pupil’s own numbers': {
    '2x+3=7怎么解': '一元一次方程', 'x方-5x+6=0': '一元二次方程', 'y=3x²+7的顶点': '顶点', '7x-1>9': '一元一次不等式', 根号75怎么化简: '最简二次根式',
  },
  'a definition in place of its term': { 顶点在圆上的角: '圆周角', 能够完全重合的图形: '全等形', 乘积是1的两个数: '倒数' },
  'a problem’s story': { 每两队赛一场: '循环赛', 道路宽度问题: '面积问题', 鱼塘里有多少鱼: '估计鱼数' },
  'question words that are a name': { 如果那么的形式: '定义与命题' },
  'another order': { 性质矩形: '矩形的性质', 面积扇形: '扇形的面积' },
  'a question': {
    平行四边形的判定方法有哪些: '平行四边形的判定', 什么是中位线: '中位线', '弧长怎么求？': '弧长', 增根是啥: '增根',
    不等式什么时候要变号: '不等式的性质', 两个负数怎么比大小: '负数比较大小', 勾股定理是谁发现的: '勾股定理', 分母有根号怎么办: '分母有理化',
  },
  'pinyin': {
    gougudingli: '勾股定理', ggdl: '勾股定理', "gou'gu": '勾股定理', gou: '勾股', goug: '勾股定理', 勾gu: '勾股定理', 'Er Ci Han Shu': '二次函数',
    xianchang: '弦长', zhongxin: '三角形的重心', zengzhanglv: '增长率', ychs: '一次函数', yuandemianji: '圆的周长和面积',
    fenshifangchengzenmejie: '分式方程及其解法',
  },
  'a wrong character': {
    勾古定理: '勾股定理', 三角行的内角和: '三角形的内角和', 决对值: '绝对值', 移向: '移项', 领补角: '邻补角', 对项角: '对顶角',
    算数平方根: '算术平方根', 曾根: '增根', 棱形的判定: '菱形的判定', 伟达定理是什么: '根与系数', 正玄: '正弦', 孤长: '弧长',
    园的面积: '圆的周长和面积', 科学计数法: '科学记数法',
  },
  'traditional characters': { 二次函數: '二次函数', 絕對值: '绝对值', 圓周角是什麼: '圆周角' },
};

test.each(Object.entries(ASKED))(
  'A query with %s has its item in the first three of a group',
  async (_, cases) => {
    const missed = [];
    for (const [typed, wanted] of Object.entries(cases)) {
      const titles = Object.values(await firstTitles(typed)).flat();
      if (!titles.some((title) => title.includes(wanted))) missed.push(typed);
    }
    expect(missed).toEqual([]);
  },
);

test.each(['sin', 'tan'])('The first formulas for %s are all of trigonometry', async (typed) => {
  const formulas = (await search(typed)).hits.filter(({ type }) => type === 'formula').slice(0, 4);
  const categories = formulas.map(({ id }) => shipped.formulas.find((other) => other.id === id).category);
  expect(categories).toEqual(['trig', 'trig', 'trig', 'trig']);
});

test('A name that covers the query comes before a text that happens to have it', async () => {
  expect((await firstTitles('圆的面积')).formula[0]).toBe('圆的周长和面积');
});

test('An alias leads without its 的, as it does with it', async () => {
  const { groups } = await search('矩形折叠');
  expect([groups[0], (await firstTitles('矩形折叠')).point[0]]).toEqual(['point', '专题：折叠问题']);
});

test('A whole syllable is not taken for the start of a longer one, unless it finds nothing', async () => {
  expect([(await search('hu')).readAs, (await search('gougudin')).readAs]).toEqual(['弧', '勾股定']);
});

test('Points lead, unless another group has a clearly better answer', async () => {
  const leader = async (typed) => (await search(typed)).groups[0];
  const typed = ['二次', '勾股定理', '根号', '圆的面积公式', shipped.mistakes[0].title];
  expect(await Promise.all(typed.map(leader))).toEqual(['point', 'point', 'point', 'formula', 'mistake']);
});

test('The findings say how a query was read, unless it was found as it stands', async () => {
  const readAs = async (typed) => (await search(typed)).readAs;
  const typed = ['ggdl', '勾古定理', '什么是勾股定理？', '二次函數', '勾股定理', 'sin'];
  expect(await Promise.all(typed.map(readAs))).toEqual([
    '勾股定理',
    '勾股定理',
    '勾股定理',
    '二次函数',
    undefined,
    undefined,
  ]);
});

test('Junk, other subjects and bare question words find nothing', async () => {
  const junk =
    'asdfghjkl qwerty xyzzy nihao 今天天气怎么样 我想吃火锅 哈哈哈哈 光合作用 微积分 椭圆的离心率 你好 的的的的 ！！！';
  const found = [];
  for (const typed of [...junk.split(' '), '勾股定理 xyzzy'])
    if ((await search(typed)).hits.length > 0) found.push(typed);
  expect(found).toEqual([]);
});
