const listed = (words: string): string[] => words.trim().split(/\s+/);

/** What turns a subject into a question or a plea. Search passes over it. */
export const QUESTION_WORDS = listed(`
  什么 什么是 什么叫 是什么 什么样 什么时候 什么情况 什么意思 为什么 为啥 为何 啥 啥是 啥叫 啥意思 啥时候 何时 干嘛 干什么
  怎么 怎么样 怎样 如何 咋 咋样 怎么办 怎么做 咋做 怎么用 咋用 怎么看 怎么写 怎么找 怎么记 怎么背 怎么来 怎么回事
  哪些 哪个 哪种 哪几种 哪几个 哪里 哪儿 哪条 哪边 有哪些 多少 多大 几个 几种 几条 等于几 等于多少
  是不是 有没有 能不能 要不要 会不会 可不可以 算不算 对不对 是否 还是 可以 应该 需要 一定 必须 到底 究竟 才能
  请问 请教 老师 帮我 告诉我 我想 知道 不知道 不会 不懂 不太懂 不明白 看不懂 听不懂 没听懂 搞不清 搞不懂 记不住
  忘了 总是 老是 经常 容易 一下 讲解 讲讲 解释 介绍 谢谢 这个 那个 这种 那种 一个 一道 时候 里面 之间 以后 之后
  东西 出来 叫做 就是 已知 关于 有关 及其 以及 或者 然后 如果 但是 所有 全部 快速 分别
  有什么 有啥 有几个 有几种 有几条 有多少 等于什么 多久 任何 包括 属于 代表 决定 得到 变成 改成 写成 不能 不用 起来
  区别是 到底是 是多少 是几 干啥 有用 用来 给出 给了 告诉 只知道 情况下 的话 这道题 这题 那么 为了 因为 所以 还有 一般来说
  弄不清 弄混 搞混 记混 混淆 不清楚 不理解 不会做 做不来 没思路 好难 太难 求助 作业 考试 课本 书上 上课 复习
  初中 初一 初二 初三 七年级 八年级 九年级 上册 下册 中考 数学 知识点 总结 归纳 大全 内容 题目 例题 题型 练习题
`);

/** Single characters that only hold a sentence together, where they are no part of a term. */
export const PARTICLES = listed(`
  的 地 得 了 着 过 吗 呢 啊 呀 吧 嘛 么 哦 啦 是 有 在 与 和 及 或 跟 之 其 把 被 给 让 用 要 会 能 该 都 也 还 就 才 又
  很 太 我 你 它 他 这 那 哪 几 个 些 种 时 里 中 为 叫 求 算 做 找 看 说 写 题 请 从 到 来 后 呗
`);

export const FILLERS = new Set([...QUESTION_WORDS, ...PARTICLES]);

/** They say what kind of answer is wanted. An item may lack them, and ranks a little higher if it has them. */
export const LIGHT_WORDS = new Set(
  listed(`
    公式 定理 定律 法则 方法 办法 技巧 思路 步骤 过程 口诀 规律 规则 问题 模型 专题 概念 定义 意思 意义 含义 计算 运算
    区别 区分 分不清 不同 联系 关系 条件 常见 常用 基本 两个 三个 两条 三条 注意 易错 易错点 错误 出错 算错 推导 表示 使用
    等于 变化 要求 依据 原理 原因 理解 秘诀 套路 类型 情况 一般 简单 结论 确定 求法 算法 写法 用法
  `),
);

/** A pupil's word, and after the colon what the textbook may say for it. Words joined by = stand for each other. */
const THESAURUS = `
  图像=图象 最大值:最值,最大 最小值:最值,最小 最值:最大值,最小值 最大:最值 最小:最值,最短 最高点:顶点,最值 最低点:顶点,最值
  极值:最值 最短:最小 最近:最短 路线:路径,路程 解析式=表达式=关系式 函数式:解析式 交点=公共点 抛物线:二次函数 双曲线:反比例函数
  单调性:增减性 递增:增减性 递减:增减性 增大:增减性 减小:增减性 范围=取值范围 定义域:取值范围 参数=字母=含参 移动:平移,动点
  证明:判定 证:判定,证明 求证:判定,证明 判断:判定 判别:判定 条件:判定 特点:性质 特征:性质 特性:性质 定律:定理,律
  概念=定义 意思:概念,定义,意义 含义:意义,概念 规则:法则 口诀:规律,法则 区分:区别 分不清:区别 不同:区别 种类:分类 分为:分类
  应用题:实际问题,应用 实际问题:应用 解法:解 求解:解法,解 解:解法 画:作,画法 画法:画,作图 作图:画 画图:作图,画 圆规:尺规
  计算=运算 相加:加法,加减 相减:减法,加减 相乘:乘法,乘 相除:除法,除以 加法:相加,加减 减法:相减,加减 乘法:相乘,乘除 除法:相除,乘除
  加减:加法,减法 乘除:乘法,除法 加:加法 加上:加法 减:减法 减去:减法 乘以:乘法,乘 除以:除法 次方:指数,乘方,次幂 次幂:指数,次方 开根号:开方,平方根 根号:根式,平方根,√
  比大小:比较,大小 谁大:比较,大小 哪个大:比较,大小 变号:符号,变方向 正负:符号 正负号:符号 去掉:去 消掉:消元 化简:最简 约等于:近似
  保留:近似,精确 估计=估算 大约:估算,近似 解集:解 没有解:无解 实数根:根 实根:根 零=0 一半:半 一样:相等,相同 相同:相等
  长方形=矩形 正三角形:等边三角形 中垂线:垂直平分线 立方体:正方体 表面积=全面积 度数:角,度 角度:角,度数 夹角:角 长度:长 边长:边 三条边:三边
  对折:折叠 翻折:折叠 转动:旋转 影子:投影,影长 坐标系:坐标 正弦=sin 余弦=cos 正切=tan 三角函数值:三角函数
  平均值=平均数 几率:概率 可能性:概率 色子:骰子 波动:方差 稳定:方差 统计图:扇形图,条形图,直方图 赚钱:利润,盈亏 亏本:盈亏 折扣:打折 钟表:钟面,时针
  时钟:钟面,时针 追:追及 干活:工程,合作 完成:工程,合作 加起来:和 大概:估算,近似 要求:条件,有意义 几个根:判别式,根情况 几个解:判别式,根情况
  正负性:符号 负号:负,符号 反过来:逆 倒过来:倒数,逆 拆开:展开 打开:展开,去括号 提出来:提公因式,提取 凑:配 验算:检验,验根
  最便宜:方案,省钱 划算:方案 省钱:方案 买:销售,方案 卖:销售,售价 涨价:利润,增长率 降价:销售,下降率 坐车:行程 速度:行程,速 船:顺流,航行
  向左:平移 向右:平移 向上:平移,开口 向下:平移,开口 朝上:开口 朝下:开口 上升:增减性 下降:增减性 陡:坡度,斜率 宽窄:开口
  五边形:多边形 六边形:多边形 八边形:多边形 线:直线,线段 切:切线,相切 圆环:圆 正中间:中点,中位数 抽签:概率 抽奖:概率 摸球:概率 硬币:概率
  追上:追及 追赶:追及 π=圆周率 派:π 德尔塔:δ,判别式
`;

/** Each word, and the others that may stand for it. */
export const SYNONYMS = new Map(
  listed(THESAURUS).flatMap((entry): [string, string[]][] => {
    const [asked, said] = entry.split(':');
    if (said) return [[asked, said.split(',')]];
    const alike = asked.split('=');
    return alike.map((word) => [word, alike.filter((other) => other !== word)]);
  }),
);

/** A name without what pupils leave out of it, so that 矩形判定 and 矩形的判定 are the same. */
export function gistOf(normalised: string): string {
  return normalised.replace(/[的吗,、:?"。]|怎[么样]|什么/g, '');
}

/** Matches the longest of some words. */
export function anyOf(words: Iterable<string>): RegExp {
  return new RegExp([...words].sort((a, b) => b.length - a.length).join('|'), 'g');
}
