id: analysing-data
number: 24
grade: 8
term: 2
title: 数据的分析
english: Analysing data
sections:
  '24.1': 数据的集中趋势
  '24.2': 数据的离散程度
  '24.3': 数据的四分位数
  '24.4': 数据的分组
points:
  - id: mean-of-data
    section: '24.1'
    title: 平均数
    english: The mean
    aliases: [算术平均数, 平均值, 均值, 平均分, average]
    definition: 一组数据的总和除以数据的个数，所得的商叫作这组数据的平均数，记作 $\bar{x}$。
    keyPoints:
      - 平均数反映数据的平均水平，它不一定是这组数据中的某个数。
      - 平均数乘个数就是总和，可以由此求出缺少的数据。
      - 数据都接近某个数时，先求各数据与它的差的平均数，再加上这个数。
      - 每个数据都参与计算，所以个别特别大或特别小的极端值会明显影响平均数。
    example: |-
      数据 $6$，$9$，$x$，$8$，$10$ 的平均数是 $8$，求 $x$。
      五个数的总和是 $8\times5=40$。
      $x=40-(6+9+8+10)=7$。
    formulas: [mean-formula]
  - id: weighted-mean
    section: '24.1'
    title: 加权平均数
    english: The weighted mean
    aliases: [权, 权重, 权数, 综合成绩]
    definition: 表示各数据重要程度的数叫作权。把每个数据乘它的权，相加后除以所有权的和，所得的结果叫作加权平均数。
    keyPoints:
      - 权可以是比、百分比，也可以是数据出现的次数。各个权相等时，就是通常的平均数。
      - 其他的权不变时，一个数据的权越大，加权平均数就越向它靠近。
      - 除以的是权的和，不是数据有几种；权是合计 $100\%$ 的百分比时，直接把各乘积相加。
      - 合并两组数据求平均数，要以各组的个数为权，不能直接把两个平均数再平均。
    example: |-
      笔试 $90$ 分，面试 $80$ 分，按 $3:2$ 计算综合成绩。
      $\frac{90\times3+80\times2}{3+2}=86$。
      综合成绩是 $86$ 分。
    examExample: |-
      学校选拔一名讲解员，考查知识、表达、仪态三项。甲的得分依次是 $85$，$90$，$80$，乙的得分依次是 $90$，$80$，$88$。
      （1）按三项的平均分，谁会入选？
      （2）三项依次按 $2:5:3$ 计算综合成绩，谁会入选？
      解：（1）甲：$\frac{85+90+80}{3}=85$（分）；
      乙：$\frac{90+80+88}{3}=86$（分）。
      $\because86>85$，$\therefore$ 乙入选。
      （2）甲：$\frac{85\times2+90\times5+80\times3}{2+5+3}=86$（分）；
      乙：$\frac{90\times2+80\times5+88\times3}{2+5+3}=84.4$（分）。
      $\because86>84.4$，$\therefore$ 甲入选。
    formulas: [weighted-mean-formula, combined-mean]
  - id: mean-of-grouped-data
    section: '24.1'
    title: 分组数据的平均数与总体平均数的估计
    english: Means of grouped data and of a population
    aliases: [组中值, 样本平均数, 用样本平均数估计总体平均数]
    definition: 一组的两个端点的平均数叫作这组的组中值。只知道频数分布时，用组中值代表组内的数据、以频数为权，可以求出平均数的近似值。
    keyPoints:
      - 先求各组的组中值，再与频数相乘、相加，最后除以频数之和。
      - 总体很大或调查有破坏性时，用随机样本的平均数估计总体的平均数。
      - 用样本平均数乘总体的个体数，还能估计总量，如一片果园的总产量。
      - 组内的数据不一定都等于组中值，所以结果是近似的；不要用组的端点代替组中值。
    example: |-
      抽查 $10$ 名学生的阅读时间 $t$（单位：分钟），$0\le t<20$ 的有 $3$ 人，$20\le t<40$ 的有 $7$ 人。估计平均阅读时间。
      两组的组中值分别是 $10$ 和 $30$。
      $\frac{10\times3+30\times7}{10}=24$，平均阅读时间约为 $24$ 分钟。
    formulas: [class-midpoint, weighted-mean-formula]
  - id: median-of-data
    section: '24.1'
    title: 中位数
    english: The median
    aliases: [中间数, 中值, 中位数怎么求]
    definition: 把一组数据按大小顺序排列。个数是奇数时，正中间的那个数是中位数；个数是偶数时，中间两个数的平均数是中位数。
    keyPoints:
      - 中位数反映中等水平：不大于它的和不小于它的数据，都至少占一半。
      - 它主要由排序后的位置决定，不容易受极端值的影响。
      - 数据由频数表给出时，从小到大累加频数，找到中间位置落在哪个数值上。
      - 一定要先排序，重复的数据每个都占一个位置。中位数只有一个，但不一定是原有的数据。
    example: |-
      求 $7$，$3$，$9$，$3$，$12$，$6$ 的中位数。
      从小到大排列为 $3$，$3$，$6$，$7$，$9$，$12$。
      中间两个数是 $6$ 和 $7$，中位数是 $\frac{6+7}{2}=6.5$。
    examExample: |-
      随机调查 $20$ 名学生假期读书的册数：读 $2$ 册的有 $5$ 人，$3$ 册的有 $5$ 人，$4$ 册的有 $7$ 人，$5$ 册的有 $3$ 人。
      （1）求这组数据的众数、中位数和平均数；
      （2）又补查了几人，他们都读了 $5$ 册。合在一起后众数仍只有原来那一个，最多补查了几人？这时中位数是多少？
      解：（1）$4$ 出现的次数最多，众数是 $4$ 册。
      从小到大第 $10$，$11$ 个数据是 $3$，$4$，
      中位数是 $\frac{3+4}{2}=3.5$（册）。
      平均数是 $\frac{2\times5+3\times5+4\times7+5\times3}{20}=3.4$（册）。
      （2）读 $5$ 册的必须少于 $7$ 人，最多补查 $6-3=3$（人）。
      这时共有 $23$ 个数据，第 $12$ 个是 $4$。
      答：最多补查了 $3$ 人，这时中位数是 $4$ 册。
    formulas: [median-of-odd-count, median-of-even-count]
  - id: mode-of-data
    section: '24.1'
    title: 众数
    english: The mode
    aliases: [出现次数最多的数]
    definition: 一组数据中出现次数最多的数据，叫作这组数据的众数。
    keyPoints:
      - 众数反映最常见的情况，适合回答“哪种尺码最畅销”这类问题。
      - 有几个数据出现的次数并列最多时，它们都是众数；每个数据都只出现一次时，通常认为没有众数。
      - 众数一定是这组数据中的数；条形图的纵轴表示出现的次数时，它是最高的长条在横轴上对应的数据。
      - 众数是那个数据本身，不是它出现的次数。
    example: |-
      求 $5$，$8$，$6$，$8$，$5$，$9$，$7$ 的众数。
      $5$ 和 $8$ 各出现两次，其余的数各出现一次。
      众数是 $5$ 和 $8$。
  - id: choosing-an-average
    section: '24.1'
    title: 平均数、中位数和众数的选用
    english: Choosing an average
    aliases: [集中趋势, 统计量的选择, 极端值, 去掉最高分最低分]
    definition: 平均数、中位数和众数从不同角度描述数据的集中趋势，即数据聚集在什么数值附近。选用哪一个，要看数据的特点和要回答的问题。
    keyPoints:
      - 关心总量或整体水平，且没有极端值时，用平均数。
      - 有极端值，或想知道自己是否排在前一半时，用中位数。
      - 关心哪种情况最多时，用众数。
      - 成绩高于平均数，不一定就排在前一半，因为少数很低的成绩就能把平均数拉低。
    example: |-
      五人的月收入（单位：千元）是 $4$，$5$，$5$，$6$，$30$。用平均数还是中位数代表一般水平更合适？
      平均数是 $10$，但五人中有四人远低于它。
      中位数是 $5$，没有被极端值 $30$ 拉高，用它更合适。
  - id: sum-of-squared-deviations
    section: '24.2'
    title: 离差与离差平方和
    english: Deviations and their sum of squares
    aliases: [偏差, 离散程度, 离均差]
    definition: 一个数据减去这组数据的平均数，所得的差叫作它的离差。所有数据的离差的平方之和，叫作这组数据的离差平方和。
    keyPoints:
      - 离差为正，数据高于平均数；离差为负，数据低于平均数。
      - 全部离差的和总是 $0$，不能反映波动，所以先平方再相加。
      - 数据分散或波动的程度叫作离散程度。两组数据个数相同时，离差平方和越大，离散程度越大。
      - 个数不同时不能直接比较离差平方和，因为数据越多，相加的项也越多。
    example: |-
      求 $2$，$4$，$5$，$9$ 的离差平方和。
      平均数是 $5$，离差依次是 $-3$，$-1$，$0$，$4$。
      离差平方和是 $9+1+0+16=26$。
    formulas: [deviations-sum-to-zero, squared-deviations-formula]
  - id: variance
    section: '24.2'
    title: 方差
    english: Variance
    aliases: [波动大小, 稳定性, 离散程度, s², 样本方差, 方差越小越稳定, 数据的波动程度]
    definition: 一组数据的离差的平方的平均数，也就是离差平方和除以数据的个数，叫作这组数据的方差，记作 $s^2$。
    keyPoints:
      - 计算顺序是：求平均数，求离差，平方，再求平均数。
      - 方差越大，数据的波动越大；方差越小，数据越稳定。所有数据都相等时方差为 $0$。
      - 可以用随机样本的方差估计总体的方差。
      - 每个数据都加同一个数，方差不变；都乘 $k$，方差变为原来的 $k^2$ 倍。
      - 方差小只说明稳定，不说明水平高。选拔时通常先比平均数，再比方差。
    example: |-
      甲的射击成绩是 $7$，$8$，$8$，$9$ 环，乙是 $6$，$7$，$9$，$10$ 环。谁更稳定？
      两人的平均数都是 $8$。
      甲的方差是 $\frac{1+0+0+1}{4}=0.5$，乙的方差是 $\frac{4+1+1+4}{4}=2.5$。
      甲的方差较小，甲更稳定。
    examExample: |-
      甲、乙各射击 $5$ 次，甲的环数是 $7$，$8$，$8$，$8$，$9$，乙的环数是 $5$，$7$，$8$，$10$，$10$。
      （1）分别求平均数和方差；
      （2）要选发挥稳定的一人参赛，应选谁？
      （3）乙再射一次，命中 $8$ 环，他的方差怎样变化？
      解：（1）甲的平均数是 $\frac{7+8+8+8+9}{5}=8$，
      方差是 $\frac{1+0+0+0+1}{5}=0.4$。
      乙的平均数是 $\frac{5+7+8+10+10}{5}=8$，
      方差是 $\frac{9+1+0+4+4}{5}=3.6$。
      （2）$\because$ 平均数相同，而 $0.4<3.6$，
      $\therefore$ 甲更稳定，应选甲。
      （3）新数据等于平均数，所以平均数不变，离差平方和仍是 $18$。
      方差变为 $\frac{18}{6}=3$，比原来小。
    formulas: [variance-formula, variance-shortcut, transformed-data-statistics]
  - id: range-and-standard-deviation
    section: '24.2'
    title: 极差与标准差
    english: Range and standard deviation
    aliases: [全距, 均方差]
    tag: extension
    definition: 一组数据的最大值与最小值的差叫作极差。方差的算术平方根叫作标准差，记作 $s$。
    keyPoints:
      - 极差反映数据的变化范围，计算简单，但只用到两个数据，容易受极端值影响。
      - 方差的单位是原单位的平方，标准差的单位与原数据相同。
      - 用标准差和用方差比较波动的大小，结论相同。
      - 极差大的一组，方差不一定大；最小值是负数时，求极差要注意符号。
    example: |-
      求 $-1$，$1$，$2$，$3$，$5$ 的极差和标准差。
      极差是 $5-(-1)=6$。
      平均数是 $2$，方差是 $\frac{9+1+0+1+9}{5}=4$，标准差是 $\sqrt{4}=2$。
    formulas: [range-of-data-formula, standard-deviation-formula]
  - id: quartiles-and-percentiles
    section: '24.3'
    title: 四分位数与百分位数
    english: Quartiles and percentiles
    aliases: [上四分位数, 下四分位数, 第一四分位数, 第三四分位数, 分位数, Q1, Q3]
    definition: 把从小到大排列的数据分成 $100$ 等份的 $99$ 个分界值，叫作百分位数。其中 $25\%$，$50\%$，$75\%$ 分位数把数据分成四等份，叫作四分位数，依次记作 $Q_1$，$Q_2$，$Q_3$。
    keyPoints:
      - 第二四分位数 $Q_2$ 就是中位数；第一四分位数 $Q_1$ 也叫下四分位数，第三四分位数 $Q_3$ 也叫上四分位数。
      - 先排序，再把数据分成前后两半：前一半的中位数是 $Q_1$，后一半的中位数是 $Q_3$。
      - 百分位数表示位置：成绩处在 $90\%$ 分位数，是说大约 $90\%$ 的成绩不高于它，不是得了 $90$ 分。
      - 个数是奇数时，正中间的那个数不归入任何一半。计算机软件可能采用别的算法，结果会略有不同。
    example: |-
      求 $9$，$2$，$15$，$6$，$4$，$12$，$7$ 的四分位数。
      排序得 $2$，$4$，$6$，$7$，$9$，$12$，$15$，所以 $Q_2=7$。
      前一半是 $2$，$4$，$6$，所以 $Q_1=4$。
      后一半是 $9$，$12$，$15$，所以 $Q_3=12$。
    formulas: [interquartile-range]
  - id: box-plot
    section: '24.3'
    title: 箱线图
    english: Box plots
    aliases: [箱形图, 盒须图, 四分位距, 五数概括, 箱式图]
    definition: 用最小值、三个四分位数和最大值这五个数画成的统计图叫作箱线图。箱体的两端是 $Q_1$ 和 $Q_3$，箱内的线是中位数，两条须线分别伸到最小值和最大值。
    figure: &box-plot
      about: 一幅箱线图，最小值 2，三个四分位数是 4、7、12，最大值 15
      points: { _A: [2, 0], _B: [15, 0] }
      draw:
        - polygon (4,-1) (12,-1) (12,1) (4,1) shaded
        - segment (7,-1) (7,1) accent
        - segment _A (4,0)
        - segment (12,0) _B
        - segment (2,-0.5) (2,0.5)
        - segment (15,-0.5) (15,0.5)
        - label (2,-1.8) "2"
        - label (4,-1.8) "4"
        - label (7,-1.8) "7"
        - label (12,-1.8) "12"
        - label (15,-1.8) "15"
        - label (4,1.8) "Q_1"
        - label (7,1.8) "Q_2"
        - label (12,1.8) "Q_3"
    keyPoints:
      - 箱体包含中间大约一半的数据。它的长度 $Q_3-Q_1$ 叫作四分位距，越小说明中间的数据越集中。
      - 把几组数据的箱线图画在同一刻度上，可以同时比较中等水平和分散程度。
      - 五个数分出的四段，各含大约四分之一的数据。某一段长，说明那里的数据分散，而不是个数多。
      - 箱内的线是中位数，不是平均数；只凭这五个数得不到平均数和数据的个数。
    exampleFigure: *box-plot
    example: |-
      如图，说出这组数据的中位数和四分位距。
      箱内的线对应 $7$，中位数是 $7$。
      箱体从 $4$ 到 $12$，四分位距是 $12-4=8$。
    examExample: |-
      甲组 $8$ 人的成绩是 $84$，$62$，$78$，$96$，$70$，$88$，$74$，$80$，乙组成绩的箱线图如图。
      （1）求甲组成绩的三个四分位数；
      （2）用中位数和四分位距比较两组的成绩。
      解：（1）从小到大排列：$62$，$70$，$74$，$78$，$80$，$84$，$88$，$96$。
      $Q_1=\frac{70+74}{2}=72$，
      $Q_2=\frac{78+80}{2}=79$，
      $Q_3=\frac{84+88}{2}=86$。
      （2）两组的中位数都是 $79$，中等水平相同。
      甲组的四分位距是 $86-72=14$，乙组是 $83-75=8$。
      $\because8<14$，$\therefore$ 乙组中间一半的成绩更集中。
    examFigure:
      about: 乙组成绩的箱线图，最小值 66，三个四分位数是 75、79、83，最大值 92
      draw:
        - polygon (75,-2) (83,-2) (83,2) (75,2) shaded
        - segment (79,-2) (79,2) accent
        - segment (66,0) (75,0)
        - segment (83,0) (92,0)
        - segment (66,-1) (66,1)
        - segment (92,-1) (92,1)
        - label (66,-3.5) "66"
        - label (75,-3.5) "75"
        - label (79,-3.5) "79"
        - label (83,-3.5) "83"
        - label (92,-3.5) "92"
    formulas: [interquartile-range]
  - id: grouping-by-squared-deviations
    section: '24.4'
    title: 按组内离差平方和最小分组
    english: Grouping by the within-group sum of squares
    aliases: [数据的分组, 数据分类, 组内离差平方和, 组间离差平方和, 聚类]
    definition: 把数据分组后，分别求各组的离差平方和再相加，所得的和叫作组内离差平方和。使它最小的分法，能让同一组内的数据尽量接近。
    keyPoints:
      - 分成两组时，先排序；$n$ 个数据有 $(n-1)$ 个间隔，逐一计算在每个间隔处分开的结果，取最小的。
      - 把每组的平均数与总平均数的差平方，乘这组的个数，再相加，得到组间离差平方和，它反映组与组的差异。
      - 组内与组间的离差平方和相加，等于全部数据的离差平方和，与分法无关。所以组内的最小时，组间的就最大。
      - 每一组要用本组的平均数求离差；两组的个数不必相等，只有一个数据的组离差平方和是 $0$。
    example: |-
      把 $1$，$3$，$8$，$10$ 分成两组，使组内离差平方和最小。
      在 $1$ 与 $3$ 之间分开，结果是 $0+26=26$。
      在 $3$ 与 $8$ 之间分开，结果是 $2+2=4$。
      在 $8$ 与 $10$ 之间分开，结果是 $26+0=26$。
      所以 $1$，$3$ 为一组，$8$，$10$ 为另一组。
    formulas: [splitting-squared-deviations, between-group-squared-deviations]
formulas:
  - id: mean-formula
    category: statistics
    name: 平均数公式
    english: Mean
    aliases: [算术平均数, 平均值, x拔]
    statement: 平均数等于所有数据的和除以数据的个数。
    latex: \bar{x}=\frac{x_1+x_2+\cdots+x_n}{n}
    conditions: 各数据同等重要；重复的数据出现几次就加几次。
    variables: { '\bar{x}': 平均数, 'x_1,\cdots,x_n': 各个数据, n: 数据的个数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]' }
      means:
        '\bar{x}': argmin(t => sum(x.map(v => (v - t) ** 2)), -30, 60)
        \cdots: sum(x.slice(2, -1))
  - id: weighted-mean-formula
    category: statistics
    name: 加权平均数公式
    english: Weighted mean
    aliases: [权重, 加权平均值]
    statement: 加权平均数等于各数据与它的权的乘积之和，除以所有权的和。
    latex: \bar{x}=\frac{x_1w_1+x_2w_2+\cdots+x_nw_n}{w_1+w_2+\cdots+w_n}
    conditions: 权都是正数，可以是比、百分比或频数。
    variables: { '\bar{x}': 加权平均数, 'x_1,\cdots,x_n': 各个数据, 'w_1,\cdots,w_n': 各数据对应的权 }
    check:
      let: { x: 'ints(3, 40, 100)', w: 'ints(3, 1, 6)', x1 x2 xn: x, w1 w2 wn: w }
      means:
        '\bar{x}': mean(x.flatMap((v, i) => range(1, w[i]).map(() => v)))
  - id: combined-mean
    category: statistics
    name: 两组数据合并后的平均数
    english: Mean of two groups together
    aliases: [总平均分, 混合平均数]
    statement: 合并后的平均数，是两组的平均数以各自的个数为权的加权平均数。
    latex: \bar{x}=\frac{ma+nb}{m+n}
    conditions: 两组数据表示同一种量；只有 $m=n$ 或 $a=b$ 时，结果才等于 $\frac{a+b}{2}$。
    variables: { '\bar{x}': 全部数据的平均数, 'm,n': 两组数据的个数, 'a,b': 两组数据各自的平均数 }
    check:
      let: { m: 'int(1, 9)', n: 'int(1, 9)', first: 'ints(m, 0, 100)', second: 'ints(n, 0, 100)', a: mean(first), b: mean(second) }
      means: { '\bar{x}': 'mean([...first, ...second])' }
  - id: class-midpoint
    category: statistics
    name: 组中值
    english: Class midpoint
    statement: 一组的组中值是它的两个端点的平均数。
    latex: c=\frac{a+b}{2}
    conditions: 这一组的范围是 $a\le x<b$；用组中值算出的平均数是近似值。
    variables: { c: 组中值, 'a,b': 这一组的左端点和右端点 }
    check:
      let: { a: 'int(0, 80)', b: 'a + int(1, 20)', c: 'median(range(a, b))' }
  - id: median-of-odd-count
    category: statistics
    name: 中位数（奇数个数据）
    english: Median of an odd number of values
    aliases: [中位数的位置]
    statement: 排序后，第 $\frac{n+1}{2}$ 个数据就是中位数。
    latex: M=x_k,\quad k=\frac{n+1}{2}
    conditions: 数据已按从小到大排列，$n$ 是奇数。
    variables: { M: 中位数, x_k: 排序后的第 $k$ 个数据, n: 数据的个数 }
    check:
      let:
        n: 2 * int(1, 7) + 1
        data: range(1, n).map(() => real(0, 50))
        M: median(data)
        k: data.filter(v => v <= M).length
      means: { x_k: '[...data].sort((p, q) => p - q)[k - 1]' }
  - id: median-of-even-count
    category: statistics
    name: 中位数（偶数个数据）
    english: Median of an even number of values
    aliases: [中位数的位置]
    statement: 排序后，中间两个数据的平均数是中位数。
    latex: M=\frac{x_k+x_{k+1}}{2},\quad k=\frac{n}{2}
    conditions: 数据已按从小到大排列，$n$ 是偶数。
    variables: { M: 中位数, 'x_k,x_{k+1}': 排序后的第 $k$ 个和第 $(k+1)$ 个数据, n: 数据的个数 }
    check:
      let:
        n: 2 * int(1, 7)
        data: range(1, n).map(() => real(0, 50))
        M: median(data)
        k: data.filter(v => v < M).length
      means:
        x_k: max(...data.filter(v => v < M))
        'x_{k+1}': min(...data.filter(v => v > M))
  - id: deviations-sum-to-zero
    category: statistics
    name: 离差之和为零
    english: Deviations add up to zero
    aliases: [离差的性质]
    statement: 一组数据的所有离差的和等于 $0$。
    latex: (x_1-\bar{x})+\cdots+(x_n-\bar{x})=0
    conditions: 对任何一组数据都成立，可以用来检查平均数和离差是否算对。
    variables: { 'x_1,\cdots,x_n': 各个数据, '\bar{x}': 平均数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]' }
      means: { '\bar{x}': mean(x), \cdots: 'sum(x.slice(1, -1).map(v => v - mean(x)))' }
  - id: squared-deviations-formula
    category: statistics
    name: 离差平方和公式
    english: Sum of squared deviations
    aliases: [偏差平方和]
    statement: 离差平方和是每个数据与平均数的差的平方之和。
    latex: d^2=(x_1-\bar{x})^2+\cdots+(x_n-\bar{x})^2
    conditions: 用它比较两组数据的离散程度时，两组的个数要相同。
    variables: { d^2: 离差平方和, 'x_1,\cdots,x_n': 各个数据, '\bar{x}': 平均数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]', d: 'sqrt(sum(pairs(x, x).map(([p, q]) => (p - q) ** 2)) / (2 * n))' }
      means: { '\bar{x}': mean(x), \cdots: 'sum(x.slice(1, -1).map(v => (v - mean(x)) ** 2))' }
  - id: variance-formula
    category: statistics
    name: 方差公式
    english: Variance
    aliases: [s², 方差怎么算]
    statement: 方差是各数据与平均数的差的平方的平均数。
    latex: s^2=\frac{(x_1-\bar{x})^2+\cdots+(x_n-\bar{x})^2}{n}
    conditions: 先求平均数；分母是数据的个数 $n$。方差的单位是原数据单位的平方。
    variables: { s^2: 方差, 'x_1,\cdots,x_n': 各个数据, '\bar{x}': 平均数, n: 数据的个数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]', s: 'sqrt(mean(pairs(x, x).map(([p, q]) => (p - q) ** 2)) / 2)' }
      means: { '\bar{x}': mean(x), \cdots: 'sum(x.slice(1, -1).map(v => (v - mean(x)) ** 2))' }
  - id: variance-shortcut
    category: statistics
    name: 方差的简化计算公式
    english: Shortcut for the variance
    aliases: [平方的平均减平均的平方]
    tag: extension
    statement: 方差等于各数据平方的平均数，减去平均数的平方。
    latex: s^2=\frac{x_1^2+x_2^2+\cdots+x_n^2}{n}-\bar{x}^2
    conditions: 对任何一组数据都成立，在数据较小而平均数不是整数时较方便。
    variables: { s^2: 方差, 'x_1,\cdots,x_n': 各个数据, '\bar{x}': 平均数, n: 数据的个数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]', s: 'sqrt(mean(x.map(v => (v - mean(x)) ** 2)))' }
      means: { '\bar{x}': mean(x), \cdots: 'sum(x.slice(2, -1).map(v => v * v))' }
  - id: transformed-data-statistics
    category: statistics
    name: 数据变化后的平均数与方差
    english: Mean and variance of transformed data
    aliases: [方差的性质, 同加同乘]
    statement: 每个数据都乘 $k$ 再加 $b$，平均数也乘 $k$ 再加 $b$，方差只乘 $k^2$。
    latex: \bar{y}=k\bar{x}+b,\quad s_y^2=k^2s_x^2
    conditions: 每个原数据 $x$ 都按 $y=kx+b$ 变成新数据，$k$，$b$ 是常数。
    variables: { '\bar{x},s_x^2': 原数据的平均数和方差, '\bar{y},s_y^2': 新数据的平均数和方差, k: 同乘的数, b: 同加的数 }
    check:
      let:
        xs: ints(int(3, 9), -20, 50)
        k: nonzero(-5, 5)
        b: real(-9, 9)
        ys: xs.map(v => k * v + b)
      means:
        '\bar{x}': mean(xs)
        '\bar{y}': mean(ys)
        s_x: sqrt(mean(xs.map(v => (v - mean(xs)) ** 2)))
        s_y: sqrt(mean(ys.map(v => (v - mean(ys)) ** 2)))
  - id: range-of-data-formula
    category: statistics
    name: 极差公式
    english: Range of data
    aliases: [全距]
    tag: extension
    statement: 极差等于最大值减去最小值。
    latex: R=M-m
    conditions: 只反映数据的变化范围，容易受极端值影响。这是拓展内容。
    variables: { R: 极差, M: 最大值, m: 最小值 }
    check:
      let: { data: 'ints(int(3, 9), -20, 50)', M: max(...data), m: min(...data), R: 'max(...pairs(data, data).map(([p, q]) => abs(p - q)))' }
  - id: standard-deviation-formula
    category: statistics
    name: 标准差公式
    english: Standard deviation
    aliases: [方差开根号]
    tag: extension
    statement: 标准差是方差的算术平方根。
    latex: s=\sqrt{\frac{(x_1-\bar{x})^2+\cdots+(x_n-\bar{x})^2}{n}}
    conditions: 标准差是非负数，单位与原数据相同。这是拓展内容。
    variables: { s: 标准差, 'x_1,\cdots,x_n': 各个数据, '\bar{x}': 平均数, n: 数据的个数 }
    check:
      let: { x: 'ints(int(3, 9), -20, 50)', n: x.length, x1: 'x[0]', x2: 'x[1]', xn: 'x[n - 1]', s: 'sqrt(mean(pairs(x, x).map(([p, q]) => (p - q) ** 2)) / 2)' }
      means: { '\bar{x}': mean(x), \cdots: 'sum(x.slice(1, -1).map(v => (v - mean(x)) ** 2))' }
  - id: interquartile-range
    category: statistics
    name: 四分位距
    english: Interquartile range
    aliases: [四分位差, IQR, 箱体长度]
    statement: 四分位距是第三四分位数与第一四分位数的差，也就是箱线图中箱体的长度。
    latex: \text{四分位距}=Q_3-Q_1
    conditions: 数据先从小到大排列；个数是奇数时，正中间的数不归入前一半，也不归入后一半。
    variables: { Q_1: 第一四分位数，即前一半数据的中位数, Q_3: 第三四分位数，即后一半数据的中位数 }
    check:
      let:
        data: range(1, int(4, 15)).map(() => real(0, 50))
        Q1: median(data.filter(v => v < median(data)))
        Q3: median(data.filter(v => v > median(data)))
        sorted: '[...data].sort((p, q) => p - q)'
        half: floor(data.length / 2)
      means: { '\text{四分位距}': 'dist([median(sorted.slice(0, half)), 0], [median(sorted.slice(-half)), 0])' }
  - id: splitting-squared-deviations
    category: statistics
    name: 离差平方和的分解
    english: Splitting the sum of squared deviations
    aliases: [组内离差平方和, 数据的分组]
    statement: 总的离差平方和，等于组内离差平方和与组间离差平方和的和。
    latex: d^2=(d_1^2+d_2^2)+d_{12}^2
    conditions: 数据分成两组，每个数据恰好属于一组。括号内的和就是组内离差平方和，分组时使它最小。
    variables: { d^2: 全部数据的离差平方和, 'd_1^2,d_2^2': 两组各自的离差平方和, 'd_{12}^2': 组间离差平方和 }
    check:
      let:
        first: ints(int(1, 6), 0, 30)
        second: ints(int(1, 6), 10, 50)
        spread: list => sqrt(sum(list.map(v => (v - mean(list)) ** 2)))
        d: spread([...first, ...second])
        d1: spread(first)
        d2: spread(second)
        d12: spread([...first.map(() => mean(first)), ...second.map(() => mean(second))])
  - id: between-group-squared-deviations
    category: statistics
    name: 组间离差平方和
    english: Between-group sum of squares
    aliases: [组间差异]
    statement: 把每组的平均数与总平均数的差平方，乘这组的个数，再相加。
    latex: d_{12}^2=m(a-\bar{x})^2+n(b-\bar{x})^2
    conditions: 数据分成两组，每组至少有一个数据。
    variables: { 'd_{12}^2': 组间离差平方和, 'm,n': 两组数据的个数, 'a,b': 两组各自的平均数, '\bar{x}': 全部数据的平均数 }
    check:
      let:
        m: int(1, 6)
        n: int(1, 6)
        first: ints(m, 0, 30)
        second: ints(n, 31, 60)
        a: mean(first)
        b: mean(second)
        spread: list => sum(list.map(v => (v - mean(list)) ** 2))
        d12: sqrt(spread([...first, ...second]) - spread(first) - spread(second))
      means: { '\bar{x}': 'mean([...first, ...second])' }
