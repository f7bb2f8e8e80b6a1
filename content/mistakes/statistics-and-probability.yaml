id: statistics-and-probability
order: 8
title: 统计与概率
english: Statistics and probability
items:
  - id: census-for-a-destructive-test
    title: 调查方式是不是越全面越好
    aliases: [普查还是抽查, 调查方式的选择]
    problem: 工厂想了解一批电池能连续使用多长时间，应采用全面调查还是抽样调查？
    wrongWork: 产品质量很重要，全面调查最准确，所以应逐个测试。
    wrongAnswer: 全面调查
    errorAnalysis: 只考虑了准确，没有考虑是否可行。测试会把电池的电用完，全部测完，这批电池也就报废了。
    correctSolution: |-
      测试使用时间会耗尽电池，这项调查有破坏性。
      应随机抽取一部分电池测试，用样本估计整批的情况。
    answer: 抽样调查
    points: [complete-survey, sample-survey]
  - id: large-but-biased-sample
    title: 样本大就一定可靠吗
    aliases: [样本的代表性, 抽样是否合理]
    problem: 要了解全校学生每周的课外阅读时间。方案甲：在图书馆调查 $200$ 名学生；方案乙：按学号从全校随机抽取 $100$ 名学生。哪个方案更合理？
    wrongWork: 样本容量越大越准确，$200>100$，所以选方案甲。
    wrongAnswer: 方案甲
    errorAnalysis: “样本越大越好”的前提是样本有代表性。常去图书馆的学生读书较多，在那里调查再多的人，结果也容易偏高。
    correctSolution: |-
      方案甲中，不去图书馆的学生没有机会被抽到。
      方案乙中，每名学生被抽到的机会相等，样本更有代表性。
    answer: 方案乙
    points: [sample-survey]
  - id: sample-size-from-classes
    title: 样本容量指的是什么
    aliases: [总体个体样本]
    problem: 某校有 $12$ 个班，共 $540$ 名学生。为了解学生的视力，从每班随机抽取 $5$ 名学生检查。样本容量是多少？
    wrongWork: 每次抽取的是 $5$ 名学生，所以样本容量是 $5$ 名。
    wrongAnswer: $5$ 名
    errorAnalysis: 把每班抽取的人数当成了整个样本的大小。各班抽到的学生的视力合起来才是样本；样本容量是其中个体的数目，并且不带单位。
    correctSolution: |-
      一共抽取了 $12\times5=60$（名）学生。
      样本是这 $60$ 名学生的视力，样本容量是 $60$。
    answer: $60$
    points: [population-and-sample]
    check: { value: 'pairs(range(1, shown(1)), range(1, shown(3))).length' }
  - id: capture-recapture-proportion
    title: 用做标记的方法估计鱼数
    aliases: [捉放法, 用样本估计总体]
    problem: 从鱼塘捞出 $60$ 条鱼，做上标记后放回。充分混合后再捞出 $100$ 条，其中 $4$ 条有标记。估计鱼塘中有多少条鱼。
    wrongWork: 有标记的占 $4\%$，所以共有 $100\div4\%=2500$（条）。
    wrongAnswer: 约 $2500$ 条
    errorAnalysis: 数量与百分比没有对应。占全塘约 $4\%$ 的是全部有标记的 $60$ 条鱼，不是第二次捞出的 $100$ 条。
    correctSolution: |-
      样本中有标记的鱼占 $\frac{4}{100}=0.04$。
      估计全塘中有标记的鱼也占这个比例，它们共有 $60$ 条。
      鱼的总数约是 $60\div0.04=1500$（条）。
    answer: 约 $1500$ 条
    points: [estimating-a-population-count]
    check: { value: 'roots(n => shown(1) / n - shown(3) / shown(2), 100, 5000)' }
  - id: pie-angle-from-a-percentage
    title: 扇形图中圆心角的度数
    aliases: [扇形统计图]
    problem: 调查了 $50$ 名学生，其中 $15$ 名最喜欢足球。画扇形图时，“足球”扇形的圆心角是多少度？
    wrongWork: $15\div50=30\%$，所以圆心角是 $30^\circ$。
    wrongAnswer: $30^\circ$
    errorAnalysis: 把百分数直接当成了度数。整个圆是 $360^\circ$，不是 $100^\circ$，还要用百分比去乘周角。
    correctSolution: |-
      “足球”所占的比例是 $15\div50=0.3$。
      圆心角是 $360^\circ\times0.3=108^\circ$。
    answer: $108^\circ$
    points: [pie-chart]
    check: { value: 360 / shown(1) * shown(2) }
  - id: comparing-shares-of-different-totals
    title: 比较两幅扇形图中的人数
    aliases: [百分比与数量]
    problem: 甲校有 $800$ 人，乙校有 $1200$ 人。两校的扇形图中，骑车上学的分别占 $40\%$ 和 $30\%$。骑车上学人数较多的学校有多少人骑车？
    wrongWork: 因为 $40\%>30\%$，所以甲校较多，有 $800\times40\%=320$（人）。
    wrongAnswer: $320$ 人
    errorAnalysis: 用百分比的大小代替了人数的多少。两校的总人数不同，要各自算出人数才能比较。
    correctSolution: |-
      甲校骑车的有 $800\times0.4=320$（人）。
      乙校骑车的有 $1200\times0.3=360$（人）。
      乙校较多，有 $360$ 人。
    answer: $360$ 人
    points: [pie-chart]
    check: { value: 'max(shown(1) * shown(3), shown(2) * shown(4))' }
  - id: bar-heights-on-a-cut-axis
    title: 从条形的高度看倍数
    aliases: [统计图的误导, 纵轴不从0开始]
    problem: 如图是甲、乙两店某天卖出面包的个数。乙店的销量是甲店的多少倍？
    figure:
      about: 条形图的纵轴从 40 开始，甲店的条形到 50，乙店的条形到 60
      stretch: true
      points: { _O: [0, 40], _A: [1.5, 50], _B: [3.5, 60] }
      draw:
        - arrow _O (5,40) thin
        - arrow _O (0,65) thin
        - polygon (1,40) (2,40) (2,50) (1,50) shaded
        - polygon (3,40) (4,40) (4,60) (3,60) shaded
        - segment (0,50) (1,50) dashed thin
        - segment (0,60) (3,60) dashed thin
        - label (-0.4,40) "40"
        - label (-0.4,50) "50"
        - label (-0.4,60) "60"
        - label (1.5,37.8) "\text{甲}"
        - label (3.5,37.8) "\text{乙}"
        - label (0,67.3) "\text{个数}"
    wrongWork: 乙的条形有两格高，甲的只有一格高，所以是 $2$ 倍。
    wrongAnswer: $2$ 倍
    errorAnalysis: 只看条形，没有看刻度。纵轴从 $40$ 开始，画出的只是超过 $40$ 的部分，差距被放大了。
    correctSolution: |-
      从纵轴读出甲店卖了 $50$ 个，乙店卖了 $60$ 个。
      $60\div50=1.2$，乙店的销量是甲店的 $1.2$ 倍。
    answer: $1.2$ 倍
    points: [bar-and-line-charts]
    check: { value: '_B[1] / _A[1]' }
  - id: rounding-the-number-of-classes
    title: 由组距确定组数
    aliases: [频数分布直方图, 分几组]
    problem: 一组数据的最小值是 $41$，最大值是 $92$。取组距为 $8$，至少要分成几组？
    wrongWork: $(92-41)\div8=6.375$，四舍五入，分成 $6$ 组。
    wrongAnswer: $6$ 组
    errorAnalysis: $6$ 组只能覆盖长度为 $48$ 的范围，总有数据放不进去。每个数据都要有所属的组，有余数就必须再加一组。
    correctSolution: |-
      最大值与最小值的差是 $92-41=51$。
      $51\div8=6.375$，$6$ 组不够。
      所以至少分成 $7$ 组。
    answer: $7$ 组
    points: [frequency-table, histogram]
    check: { value: 'range(1, 20).find(k => shown(1) + k * shown(3) > shown(2))' }
  - id: count-paired-with-wrong-share
    title: 由两幅统计图求总人数
    aliases: [条形图与扇形图, 双统计图]
    problem: 一次调查的结果分为甲、乙、丙三类。条形图中只画出了甲 $18$ 人、乙 $30$ 人，扇形图中只标出了丙占 $40\%$。共调查了多少人？
    wrongWork: 用已知的人数除以已知的百分比：$(18+30)\div40\%=120$。
    wrongAnswer: $120$ 人
    errorAnalysis: 相除的人数和百分比必须属于同一部分。$48$ 人是甲、乙两类的，$40\%$ 却是丙的。
    correctSolution: |-
      甲、乙两类共占 $1-40\%=60\%$。
      总人数是 $(18+30)\div60\%=80$。
    answer: $80$ 人
    points: [reading-paired-charts]
    check: { value: 'roots(n => shown(1) + shown(2) + n * shown(3) - n, 1, 500)' }
  - id: averaging-two-averages
    title: 两个班合起来的平均分
    aliases: [平均数的平均数, 加权平均数]
    problem: 一班 $30$ 人，平均分是 $80$；二班 $50$ 人，平均分是 $88$。求两个班全体学生的平均分。
    wrongWork: $(80+88)\div2=84$（分）。
    wrongAnswer: $84$ 分
    errorAnalysis: 把两个班看得一样重。二班人数多，对总平均分的影响更大，应当用总分除以总人数。
    correctSolution: |-
      总分是 $80\times30+88\times50=6800$。
      总人数是 $30+50=80$。
      平均分是 $6800\div80=85$（分）。
    answer: $85$ 分
    points: [weighted-mean]
    check: { value: 'mean([...range(1, shown(1)).map(() => shown(2)), ...range(1, shown(3)).map(() => shown(4))])' }
  - id: dividing-again-after-weighting
    title: 权是百分比的加权平均数
    aliases: [学期总评, 权重]
    problem: 学期总评中，平时成绩占 $40\%$，期末成绩占 $60\%$。小华这两项分别是 $90$ 分和 $80$ 分，求她的总评成绩。
    wrongWork: $(90\times40\%+80\times60\%)\div2=42$（分）。
    wrongAnswer: $42$ 分
    errorAnalysis: 以为求平均数总要除以项数。加权平均数除以的是权的和，这里权的和是 $1$。结果比两项成绩都低，也说明算错了。
    correctSolution: |-
      权的和是 $0.4+0.6=1$。
      总评成绩是 $90\times0.4+80\times0.6=84$（分）。
    answer: $84$ 分
    points: [weighted-mean]
    check: { value: 'mean([...range(1, round(100 * shown(1))).map(() => shown(3)), ...range(1, round(100 * shown(2))).map(() => shown(4))])' }
  - id: median-without-sorting
    title: 找中位数的第一步
    aliases: [中位数没排序]
    problem: 求数据 $8$，$3$，$10$，$4$，$6$ 的中位数。
    wrongWork: 五个数中，正中间的是第三个，所以中位数是 $10$。
    wrongAnswer: $10$
    errorAnalysis: 取的是书写顺序的中间。中位数是大小顺序的中间，必须先排序。
    correctSolution: |-
      从小到大排列为 $3$，$4$，$6$，$8$，$10$。
      第三个数是 $6$，所以中位数是 $6$。
    answer: $6$
    points: [median-of-data]
    check: { value: 'median(range(1, 5).map(i => shown(i)))' }
  - id: median-ignoring-frequencies
    title: 由人数分布求中位数
    aliases: [频数表的中位数]
    problem: 某小组的同学中，读了 $1$ 本书的有 $5$ 人，读了 $2$ 本的有 $3$ 人，读了 $3$ 本的有 $2$ 人。求读书本数的中位数。
    wrongWork: 本数从小到大是 $1$，$2$，$3$，中位数是 $2$ 本。
    wrongAnswer: $2$ 本
    errorAnalysis: 把三种本数当成了三个数据。每人对应一个数据，一共有 $10$ 个，重复的也要各占一个位置。
    correctSolution: |-
      共有 $5+3+2=10$（个）数据，要找排序后的第 $5$ 个和第 $6$ 个。
      前 $5$ 个都是 $1$，第 $6$ 个是 $2$。
      中位数是 $\frac{1+2}{2}=1.5$（本）。
    answer: $1.5$ 本
    points: [median-of-data]
    check: { value: 'median([1, 3, 5].flatMap(i => range(1, shown(i + 1)).map(() => shown(i))))' }
  - id: mode-confused-with-its-count
    title: 从销量记录中找众数
    aliases: [众数与次数]
    problem: 鞋店一天卖出 $37$ 码的鞋 $6$ 双，$38$ 码的 $11$ 双，$39$ 码的 $8$ 双。求卖出的鞋的尺码的众数。
    wrongWork: $6$，$11$，$8$ 中最多的是 $11$，所以众数是 $11$。
    wrongAnswer: $11$
    errorAnalysis: 把出现的次数当成了数据。这里考察的是尺码，双数只是各个尺码出现的次数。
    correctSolution: |-
      数据是每双鞋的尺码，其中 $38$ 出现了 $11$ 次，次数最多。
      所以众数是 $38$。
    answer: $38$
    points: [mode-of-data]
    check: { value: 'shown([1, 3, 5].find(i => shown(i + 1) === max(shown(2), shown(4), shown(6))))' }
  - id: unknown-value-position-in-median
    title: 含未知数据的中位数
    aliases: [中位数分类讨论, 平均数等于中位数]
    problem: 数据 $2$，$4$，$6$，$x$ 的平均数与中位数相等，求 $x$。
    wrongWork: 中位数是 $\frac{4+6}{2}=5$，由 $\frac{12+x}{4}=5$ 得 $x=8$。
    wrongAnswer: $x=8$
    errorAnalysis: 因为 $x$ 写在最后，就默认它最大。$x$ 的大小未知，排序后的位置不同，中位数也不同，要分类讨论。
    correctSolution: |-
      平均数是 $\frac{12+x}{4}$。
      $x\le2$ 时，中位数是 $3$，解得 $x=0$，符合。
      $2<x<6$ 时，中位数是 $\frac{4+x}{2}$，解得 $x=4$，符合。
      $x\ge6$ 时，中位数是 $5$，解得 $x=8$，符合。
      所以 $x$ 的值是 $0$，$4$ 或 $8$。
    answer: $x=0$ 或 $x=4$ 或 $x=8$
    points: [median-of-data, mean-of-data]
    check: { solves: 'near(mean([shown(1), shown(2), shown(3), x]), median([shown(1), shown(2), shown(3), x]))', for: x }
  - id: variance-without-dividing
    title: 方差与离差平方和
    aliases: [方差计算, 忘记除以n]
    problem: 求数据 $3$，$5$，$6$，$7$，$9$ 的方差。
    wrongWork: 平均数是 $6$，方差是 $9+1+0+1+9=20$。
    wrongAnswer: $20$
    errorAnalysis: 算到离差平方和就停下了。方差是离差的平方的平均数，还要除以数据的个数，离差为 $0$ 的数据也要计入个数。
    correctSolution: |-
      平均数是 $(3+5+6+7+9)\div5=6$。
      离差是 $-3$，$-1$，$0$，$1$，$3$，离差平方和是 $20$。
      方差是 $20\div5=4$。
    answer: $4$
    points: [variance, sum-of-squared-deviations]
    check:
      let: { data: 'range(1, 5).map(i => shown(i))' }
      value: mean(data.map(v => v * v)) - mean(data) ** 2
  - id: variance-after-transforming-data
    title: 数据整体变化后的方差
    aliases: [方差的性质]
    problem: 数据 $a$，$b$，$c$ 的方差是 $6$。把每个数据都乘 $2$ 再加 $1$，求新数据的方差。
    wrongWork: 方差也乘 $2$ 再加 $1$，得 $6\times2+1=13$。
    wrongAnswer: $13$
    errorAnalysis: 把平均数的变化规律用到了方差上。同加一个数不改变离差；同乘一个数时，离差跟着乘这个数，平方后要乘它的平方。
    correctSolution: |-
      设原平均数是 $m$，则新平均数是 $2m+1$。
      $(2a+1)-(2m+1)=2(a-m)$，每个离差都变为原来的 $2$ 倍。
      新方差是 $2^2\times6=24$。
    answer: $24$
    points: [variance]
    check:
      let:
        centre: real(-9, 9)
        data: '[-1, 0, 1].map(k => (centre + k * sqrt(1.5 * shown(4))) * shown(5) + shown(6))'
      value: mean(data.map(v => (v - mean(data)) ** 2))
  - id: larger-variance-taken-as-better
    title: 用方差判断谁更稳定
    aliases: [方差的意义, 选谁参赛]
    problem: 甲、乙两人射击的平均成绩相同，方差分别是 $1.8$ 和 $0.6$。要选发挥更稳定的人参赛，应选谁？
    wrongWork: 因为 $1.8>0.6$，甲的数值更高，所以选甲。
    wrongAnswer: 选甲
    errorAnalysis: 把方差当成了越高越好的分数。方差衡量成绩偏离平均数的程度，方差大说明忽高忽低。
    correctSolution: |-
      两人的平均成绩相同，只需比较波动的大小。
      $0.6<1.8$，乙的方差较小，发挥更稳定。
    answer: 选乙
    points: [variance]
  - id: quartile-with-the-middle-value
    title: 奇数个数据的四分位数
    aliases: [下四分位数, 第一四分位数]
    problem: 求数据 $2$，$4$，$8$，$10$，$13$，$15$，$20$ 的第一四分位数。
    wrongWork: 中位数是 $10$，前一半是 $2$，$4$，$8$，$10$，所以 $Q_1=\frac{4+8}{2}=6$。
    wrongAnswer: $6$
    errorAnalysis: 把正中间的数也放进了前一半。按课本的方法，数据有奇数个时，中间那个数只作分界，不属于任何一半。
    correctSolution: |-
      数据已经排好序，共 $7$ 个，中位数是第 $4$ 个数 $10$。
      它前面的数据是 $2$，$4$，$8$。
      这三个数的中位数是 $4$，所以 $Q_1=4$。
    answer: $4$
    points: [quartiles-and-percentiles]
    check:
      let: { data: 'range(1, 7).map(i => shown(i))' }
      value: median(data.filter(v => v < median(data)))
  - id: box-plot-length-as-count
    title: 箱线图中一段的长短
    aliases: [箱形图, 须线]
    problem: 如图是 $40$ 名学生的成绩的箱线图，他们的成绩各不相同。成绩高于 $80$ 分的有多少人？
    figure:
      about: 箱线图，最小值 60，三个四分位数是 68、74、80，最大值 100
      points: { _A: [60, 0], _Q: [80, 0], _B: [100, 0] }
      draw:
        - polygon (68,-3) (80,-3) (80,3) (68,3) shaded
        - segment (74,-3) (74,3) accent
        - segment _A (68,0)
        - segment _Q _B
        - segment (60,-1.5) (60,1.5)
        - segment (100,-1.5) (100,1.5)
        - label (60,-5.5) "60"
        - label (68,-5.5) "68"
        - label (74,-5.5) "74"
        - label (80,-5.5) "80"
        - label (100,-5.5) "100"
    wrongWork: 从 $80$ 到 $100$ 这一段占全长的一半，所以有 $40\div2=20$（人）。
    wrongAnswer: $20$ 人
    errorAnalysis: 用线段的长度去分配人数。箱线图的四段各含约四分之一的数据，某段较长只说明那部分成绩比较分散。
    correctSolution: |-
      箱体的右端是第三四分位数，$Q_3=80$。
      它是后 $20$ 个成绩的中位数，介于从低到高的第 $30$ 个与第 $31$ 个之间。
      高于 $80$ 分的有 $40-30=10$（人）。
    answer: $10$ 人
    points: [box-plot, quartiles-and-percentiles]
    check:
      let:
        data: range(1, shown(1)).map(() => real(60, 100))
        upper: median(data.filter(v => v > median(data)))
      value: data.filter(v => v > upper).length
  - id: within-group-deviations-from-overall-mean
    title: 组内离差平方和用哪个平均数
    aliases: [数据的分组]
    problem: 把数据分成两组，第一组是 $2$，$4$，第二组是 $8$，$9$，$12$，$13$。求组内离差平方和。
    wrongWork: 六个数的平均数是 $8$，所求的和是 $36+16+0+1+16+25=94$。
    wrongAnswer: $94$
    errorAnalysis: 用全部数据的平均数求离差，得到的是总的离差平方和，与怎样分组无关。组内离差要用各组自己的平均数来求。
    correctSolution: |-
      第一组的平均数是 $3$，离差平方和是 $1+1=2$。
      第二组的平均数是 $10.5$，离差平方和是 $2\times(2.5^2+1.5^2)=17$。
      组内离差平方和是 $2+17=19$。
    answer: $19$
    points: [grouping-by-squared-deviations]
    check:
      let: { groups: '[range(1, 2), range(3, 6)].map(g => g.map(i => shown(i)))' }
      value: sum(groups.flatMap(g => g.map(v => (v - mean(g)) ** 2)))
  - id: class-midpoints-not-weighted
    title: 由频数分布求平均数
    aliases: [组中值, 分组数据的平均数]
    problem: 抽查一些学生的上学用时：$0$ 到 $10$ 分钟的有 $4$ 人，$10$ 到 $20$ 分钟的有 $10$ 人，$20$ 到 $30$ 分钟的有 $6$ 人（每组含左端点，不含右端点）。用组中值估计平均用时。
    wrongWork: 三个组中值是 $5$，$15$，$25$，平均用时是 $\frac{5+15+25}{3}=15$（分钟）。
    wrongAnswer: $15$ 分钟
    errorAnalysis: 组中值代表的是这一组的每一个人，各组人数不同，就要以频数为权。除以的应是总人数，不是组数。
    correctSolution: |-
      三个组中值是 $5$，$15$，$25$，权是 $4$，$10$，$6$。
      $\frac{5\times4+15\times10+25\times6}{4+10+6}=16$（分钟）。
    answer: $16$ 分钟
    points: [mean-of-grouped-data]
    check: { value: 'mean([1, 4, 7].flatMap(i => range(1, shown(i + 2)).map(() => (shown(i) + shown(i + 1)) / 2)))' }
  - id: expecting-a-coin-to-even-out
    title: 连续出现正面之后
    aliases: [赌徒谬误, 概率的意义]
    problem: 一枚均匀的硬币连续 $4$ 次都是正面向上。第 $5$ 次抛出反面向上的概率是多少？
    wrongWork: 连续五次正面的概率只有 $\frac{1}{32}$，所以这次出反面的概率是 $\frac{31}{32}$。
    wrongAnswer: $\frac{31}{32}$
    errorAnalysis: $\frac{1}{32}$ 是还没开始抛时五次全是正面的概率。现在前四次已经确定，它们不会影响第五次，硬币不会“补回”反面。
    correctSolution: |-
      第 $5$ 次仍只有正面、反面两种等可能的结果。
      所以反面向上的概率是 $\frac{1}{2}$。
    answer: $\frac{1}{2}$
    points: [meaning-of-probability]
    check: { value: 'chance(range(0, 2 ** shown(2) - 1).filter(k => k % 2 ** shown(1) === 0), k => k >= 2 ** shown(1))' }
  - id: adding-balls-changes-the-total
    title: 添球以后的概率
    aliases: [已知概率求球数]
    problem: 袋中有 $2$ 个红球和 $6$ 个白球，它们只有颜色不同。再放入几个同样的红球，才能使随机摸出一个是红球的概率为 $\frac{1}{2}$？
    wrongWork: 设放入 $x$ 个，由 $\frac{2+x}{8}=\frac{1}{2}$ 得 $x=2$。
    wrongAnswer: $2$ 个
    errorAnalysis: 只改了分子。放入红球后，球的总数也增加了，分母要同时加上 $x$。
    correctSolution: |-
      设放入 $x$ 个，则红球有 $(2+x)$ 个，总数是 $(8+x)$ 个。
      由 $\frac{2+x}{8+x}=\frac{1}{2}$，解得 $x=4$。
      经检验，$x=4$ 是方程的解且符合题意。
    answer: $4$ 个
    points: [equally-likely-outcomes]
    check: { value: 'range(0, 30).filter(k => near(chance(range(1, shown(1) + shown(2) + k), ball => ball > shown(2)), shown(3)))' }
  - id: counting-unequal-sectors
    title: 扇形大小不同的转盘
    aliases: [转盘概率, 几何概率]
    problem: 如图，转盘分成甲、乙、丙三个扇形，乙和丙的圆心角都是 $90^\circ$。自由转动一次，求指针落在扇形甲内的概率。
    figure:
      about: 转盘的上半部分是扇形甲，下半部分平分成扇形乙和扇形丙
      points: { _O: [0, 0], _A: [3, 0], _B: [-3, 0], _C: [0, -3] }
      draw:
        - sector _O _A _B shaded
        - circle _O 3
        - segment _O _C
        - right _A _O _C
        - arrow _O (1.5,1.3) accent
        - label (-0.3,1.7) "\text{甲}"
        - label (-1.3,-1.3) "\text{乙}"
        - label (1.3,-1.3) "\text{丙}"
    wrongWork: 一共有三个扇形，甲是其中一个，概率是 $\frac{1}{3}$。
    wrongAnswer: $\frac{1}{3}$
    errorAnalysis: 三个扇形大小不同，指针落在各区域的可能性不相等，不能数块数，要看圆心角占周角的几分之几。
    correctSolution: |-
      扇形甲的圆心角是 $360^\circ-2\times90^\circ=180^\circ$。
      所求概率是 $\frac{180}{360}=\frac{1}{2}$。
    answer: $\frac{1}{2}$
    points: [spinner-and-area-probability]
    check:
      where: near(angle(_A, _O, _C), shown(1)) && near(angle(_B, _O, _C), shown(1))
      value: angle(_A, _O, _B) / 360
  - id: merging-outcomes-of-two-coins
    title: 两枚硬币有几种结果
    aliases: [一正一反, 列举法]
    problem: 同时抛两枚均匀的硬币，求一枚正面向上、一枚反面向上的概率。
    wrongWork: 结果有两正、两反、一正一反三种，所以概率是 $\frac{1}{3}$。
    wrongAnswer: $\frac{1}{3}$
    errorAnalysis: 把“第一枚正、第二枚反”和“第一枚反、第二枚正”合成了一种。两枚硬币即使外观相同，也要区分开来列举。
    correctSolution: |-
      给硬币编号，等可能的结果是正正、正反、反正、反反，共 $4$ 种。
      一正一反的有 $2$ 种。
      所求概率是 $\frac{2}{4}=\frac{1}{2}$。
    answer: $\frac{1}{2}$
    points: [listing-outcomes-in-a-table]
    check: { value: 'chance(pairs([0, 1], [0, 1]), ([p, q]) => p !== q)' }
  - id: at-least-one-counted-twice
    title: “至少有一枚”的概率
    aliases: [两个骰子, 重复计数]
    problem: 同时掷两枚均匀的骰子，求至少有一枚的点数是 $6$ 的概率。
    wrongWork: 每枚掷出 $6$ 的概率都是 $\frac{1}{6}$，相加得 $\frac{1}{3}$。
    wrongAnswer: $\frac{1}{3}$
    errorAnalysis: 两枚骰子可能同时是 $6$，直接相加把这种结果算了两次。列表后可以看到，那一行和那一列有一个公共的格子。
    correctSolution: |-
      列表可知共有 $36$ 种等可能的结果。
      第一枚是 $6$ 的有 $6$ 种；第一枚不是 $6$ 而第二枚是 $6$ 的有 $5$ 种。
      所求概率是 $\frac{6+5}{36}=\frac{11}{36}$。
    answer: $\frac{11}{36}$
    points: [listing-outcomes-in-a-table]
    check: { value: 'chance(pairs(range(1, 6), range(1, 6)), roll => roll.includes(shown(1)))' }
  - id: choosing-two-people-with-replacement
    title: 随机选出两人的概率
    aliases: [放回与不放回, 树状图, 树形图]
    problem: 从 $2$ 名男生和 $2$ 名女生中随机选出两人做主持人，求选出的都是女生的概率。
    wrongWork: 列出四行四列的表，共 $16$ 种结果，都是女生的有 $4$ 种，概率是 $\frac{1}{4}$。
    wrongAnswer: $\frac{1}{4}$
    errorAnalysis: 表中对角线上的结果是同一个人被选了两次，不可能出现。选两人是不放回的抽取，第二次只能从剩下的三人中选。
    correctSolution: |-
      画树状图：第一人有 $4$ 种选法，每种之后第二人有 $3$ 种选法。
      共有 $4\times3=12$（种）等可能的结果，都是女生的有 $2$ 种。
      所求概率是 $\frac{2}{12}=\frac{1}{6}$。
    answer: $\frac{1}{6}$
    points: [drawing-with-or-without-replacement, tree-diagram]
    check:
      let: { people: 'range(1, shown(1) + shown(2))' }
      value: chance(pairs(people, people).filter(([p, q]) => p !== q), ([p, q]) => p > shown(1) && q > shown(1))
  - id: averaging-frequencies-of-unequal-trials
    title: 从几批试验中估计概率
    aliases: [用频率估计概率, 发芽率]
    problem: 在相同条件下做三批发芽试验：$10$ 粒种子中有 $6$ 粒发芽，$200$ 粒中有 $178$ 粒发芽，$2000$ 粒中有 $1804$ 粒发芽。估计这种种子发芽的概率（精确到 $0.1$）。
    wrongWork: 三批的频率是 $0.6$，$0.89$，$0.902$，取平均数，约为 $0.8$。
    wrongAnswer: $0.8$
    errorAnalysis: 把只有 $10$ 粒的试验与上千粒的试验同等看待。次数少时频率的偶然性很大，应当看大量试验时频率稳定在哪里。
    correctSolution: |-
      三批的频率依次是 $0.6$，$0.89$，$0.902$。
      种子数很多时，频率稳定在 $0.9$ 附近。
      估计发芽的概率是 $0.9$。
    answer: $0.9$
    points: [estimating-probability-by-frequency]
    check: { value: (shown(2) + shown(4) + shown(6)) / (shown(1) + shown(3) + shown(5)), within: 0.05 }
  - id: boys-and-girls-as-two-kinds
    title: 选出一男一女的概率
    aliases: [统计与概率综合, 等可能的结果, 不编号]
    problem: 从 $2$ 名男生和 $3$ 名女生中随机选两人，求恰好是一男一女的概率。
    wrongWork: 结果有男男、男女、女男、女女四种，一男一女占两种，概率是 $\frac{1}{2}$。
    wrongAnswer: $\frac{1}{2}$
    errorAnalysis: 照搬了抛两枚硬币。男、女人数不同，选走一人后人数又会变，这四种结果不是等可能的，要给五个人编号再列举。
    correctSolution: |-
      按先后选两人，共有 $5\times4=20$ 种等可能的结果。
      先男后女、先女后男各有 $2\times3=6$ 种。
      概率是 $\frac{6+6}{20}=\frac{3}{5}$。
    answer: $\frac{3}{5}$
    points: [statistics-with-probability]
    check: { let: { people: 'range(1, shown(1) + shown(2))' }, value: 'chance(pairs(people, people).filter(([p, q]) => p !== q), ([p, q]) => (p <= shown(1)) !== (q <= shown(1)))' }
  - id: estimate-ignores-added-balls
    title: 放入另一种球后估计原有的球数
    aliases: [用频率估计概率, 估计球的个数]
    problem: 袋中有一些白球。放入 $6$ 个只有颜色不同的红球后，多次有放回地摸球，摸到红球的频率稳定在 $0.2$ 附近。估计白球的个数。
    wrongWork: $6\div0.2=30$，白球约有 $30$ 个。
    wrongAnswer: $30$ 个
    errorAnalysis: 概率是红球数与总球数的比，不是红球数与白球数的比。$30$ 里面包括后放入的红球。
    correctSolution: |-
      估计摸到红球的概率是 $0.2$。
      总球数约是 $6\div0.2=30$。
      白球约有 $30-6=24$（个）。
    answer: $24$ 个
    points: [estimating-probability-by-frequency]
    check: { value: 'roots(x => shown(1) / (x + shown(1)) - shown(2), 0, 200)' }
