id: collecting-and-describing-data
number: 12
grade: 7
term: 2
title: 数据的收集、整理与描述
english: Collecting, organising and describing data
sections:
  '12.1': 统计调查
  '12.2': 用统计图描述数据
  专题: 方法与模型
points:
  - id: complete-survey
    section: '12.1'
    title: 全面调查
    english: Complete surveys
    aliases: [普查, 统计调查, 调查问卷, 划记法, census]
    definition: 对全体考察对象逐一进行的调查叫作全面调查，也叫普查。
    keyPoints:
      - 统计调查一般经过收集数据、整理数据、描述数据、分析数据，最后得出结论。
      - 可以用问卷收集数据，用画“正”字的划记法整理成统计表。问卷的问题要明确，不能暗示答案。
      - 全面调查的结果全面、准确，适合对象不多或一个也不能遗漏的情形，如乘机前的安检。
      - 它花费的人力和时间多；会损坏调查对象的检测，不能用全面调查。
    example: |-
      检查运载火箭的零件、测试一批灯泡的寿命，哪一项应采用全面调查？
      火箭的任何一个零件都不能出问题，必须全面调查。
      测过寿命的灯泡就报废了，不能全面调查。
  - id: sample-survey
    section: '12.1'
    title: 抽样调查与简单随机抽样
    english: Sample surveys and simple random sampling
    aliases: [抽查, 随机抽样, 样本的代表性, 调查方式的选择]
    definition: 只抽取一部分对象进行调查，再推断全体对象的情况，这种方法叫作抽样调查。如果抽取时每个对象被抽到的机会都相等，这样的抽样方法是简单随机抽样。
    keyPoints:
      - 抽样调查省时省力，适合对象很多、调查有破坏性或不需要十分精确的情形。
      - 给全体对象编号，再抽签或用计算机产生随机数，就能做到机会相等。
      - 抽出的部分要有代表性，数量也要适当；抽得太少，结果容易有较大的偏差。
      - 随机不等于随便。只调查身边方便找到的人，即使人数很多也可能有偏差。
    example: |-
      为了解全校学生每天的锻炼时间，小林调查了校篮球队的全体队员，这样合理吗？
      不合理。篮球队员的锻炼时间通常偏长，不能代表全校学生。
      可以把全校学生编号，从中随机抽取一部分来调查。
  - id: population-and-sample
    section: '12.1'
    title: 总体、个体、样本与样本容量
    english: Population, individual, sample and sample size
    aliases: [样本量, 考察对象]
    definition: 要考察的全体对象叫作总体，其中每一个对象叫作个体；被抽取的那些个体组成一个样本，样本中个体的数目叫作样本容量。
    keyPoints:
      - 先弄清考察的是什么，如身高、成绩或使用寿命。
      - 叙述时要说出考察的内容，如“每名学生的身高”；总体、个体、样本的内容一致，只是范围不同。
      - 随机抽样时，样本容量越大，样本通常越能反映总体。
      - 样本容量是一个数，不带单位。
    example: |-
      为了解 $900$ 名七年级学生的身高，随机抽取 $60$ 名测量。说出总体、个体、样本和样本容量。
      总体是这 $900$ 名学生的身高，个体是每名学生的身高。
      样本是被抽取的 $60$ 名学生的身高，样本容量是 $60$。
    examExample: |-
      为了解某区 $8000$ 名八年级学生的视力，从中随机抽取 $400$ 名检查。下列说法正确的是（　　）
      A．这次调查是全面调查
      B．每名八年级学生是个体
      C．被抽取的 $400$ 名学生的视力是一个样本
      D．样本容量是 $400$ 名
      解：A．只检查了一部分学生，是抽样调查。
      B．考察的是视力，个体是每名学生的视力。
      C．被抽取的个体组成样本，正确。
      D．样本容量是 $400$，不带单位。
      故选 C。
  - id: estimating-a-population-count
    section: '12.1'
    title: 用样本的百分比估计总体
    english: Estimating a population from a sample
    aliases: [用样本估计总体, 估计全校人数, 捉放法, 标记重捕]
    definition: 样本有代表性时，可以用某一类个体在样本中所占的百分比，估计这一类个体在总体中所占的百分比。
    keyPoints:
      - 先求样本中的百分比，再乘总体的个体数，得到总体中这一类的大约数量。
      - 估计池塘里的鱼数也是这个道理：给一批鱼做标记后放回，混匀后再捞，捞出的鱼中带标记的比例接近全池的比例。
      - 换一个样本，结果可能不同，所以结论里要写“估计”或“约”。
      - 求百分比时除以的是样本容量，不是总体的个体数。
    example: |-
      从 $1500$ 名学生中随机抽取 $80$ 名，其中 $28$ 名步行上学。估计全校步行上学的人数。
      样本中步行上学的占 $\frac{28}{80}=0.35$。
      $1500\times0.35=525$，估计全校约有 $525$ 名学生步行上学。
    formulas: [population-count-estimate]
  - id: pie-chart
    section: '12.2'
    title: 扇形图
    english: Pie charts
    aliases: [扇形统计图, 饼图, 饼状图, 扇形图圆心角, 扇形图、条形图和折线图]
    definition: 用整个圆表示总体，用各个扇形表示其中的各部分，扇形的大小反映这部分占总体的百分比，这样的统计图叫作扇形图。
    figure: &pie-chart
      about: 上学方式的扇形图，步行占百分之 45，乘车占百分之 30，骑车占百分之 25
      points: { _O: [0, 0], _A: 'polar(_O, 3, 90)', _B: 'polar(_O, 3, 252)', _C: 'polar(_O, 3, 0)' }
      draw:
        - sector _O _B _C shaded
        - circle _O 3
        - segment _O _A
        - label (-1.55,0.6) "\text{步行}"
        - label (-1.55,-0.1) "45\%"
        - label (1,-1.05) "\text{乘车}"
        - label (1,-1.75) "30\%"
        - label (1.3,1.6) "\text{骑车}"
        - label (1.3,0.9) "25\%"
    keyPoints:
      - 各部分的百分比之和是 $100\%$，各圆心角之和是 $360^\circ$。
      - 某部分的圆心角等于 $360^\circ$ 乘它所占的百分比。
      - 知道某部分的数量和它的百分比，两者相除就得到总数。
      - 扇形图不直接给出数量。两幅图的总数不同时，百分比大的那部分数量不一定多。
    exampleFigure: *pie-chart
    example: |-
      如图，已知骑车的有 $10$ 人，求总人数和“乘车”扇形的圆心角。
      “骑车”占 $25\%$，总人数是 $10\div0.25=40$。
      “乘车”占 $30\%$，圆心角是 $360^\circ\times0.3=108^\circ$。
    formulas: [pie-chart-angle, total-from-a-part]
  - id: bar-and-line-charts
    section: '12.2'
    title: 条形图和折线图
    english: Bar charts and line charts
    aliases: [条形统计图, 折线统计图, 柱状图, 复合条形图, 复合折线图, 统计图的选择, 扇形图、条形图和折线图]
    definition: 条形图用长条的高度表示各类别的数量。折线图先按数据描点，再用线段依次连接，表示数量的变化。
    figure: &bar-and-line-charts
      about: 同一组数据的条形图和折线图，1 月到 4 月的读书本数依次是 2、4、3、6
      stretch: true
      points: { _O: [0, 0] }
      draw:
        - arrow _O (5,0) thin
        - arrow _O (0,7.5) thin
        - polygon (0.75,0) (1.25,0) (1.25,2) (0.75,2) shaded
        - polygon (1.75,0) (2.25,0) (2.25,4) (1.75,4) shaded
        - polygon (2.75,0) (3.25,0) (3.25,3) (2.75,3) shaded
        - polygon (3.75,0) (4.25,0) (4.25,6) (3.75,6) shaded
        - segment (1,2) (2,4) (3,3) (4,6) accent
        - dot (1,2) (2,4) (3,3) (4,6) accent
        - label (0.9,2.7) "2"
        - label (2,4.7) "4"
        - label (2.95,3.8) "3"
        - label (4,6.7) "6"
        - label (1,-0.6) "1\text{月}"
        - label (2,-0.6) "2\text{月}"
        - label (3,-0.6) "3\text{月}"
        - label (4,-0.6) "4\text{月}"
        - label (0,8.1) "\text{本数}"
    keyPoints:
      - 比较各类的多少用条形图，看随时间的变化用折线图，看各部分的占比用扇形图。
      - 把两组或多组数据画在同一幅图中，并用图例区分，就得到便于对比的复合统计图。
      - 条形图与扇形图配合出题时，先找数量和百分比都已知的那一类，求出总数。
      - 读图先看刻度。纵轴不从 $0$ 开始时，长条的高度之比不等于数量之比。
    exampleFigure: *bar-and-line-charts
    example: |-
      如图是小雨 $1$ 月到 $4$ 月读书的本数。哪个月比上个月增加得最多？
      $2$ 月增加 $4-2=2$（本），$3$ 月减少，$4$ 月增加 $6-3=3$（本）。
      $4$ 月增加得最多，对应折线上升最陡的一段。
    formulas: [total-from-a-part]
  - id: frequency-table
    section: '12.2'
    title: 频数与频数分布表
    english: Frequency tables
    aliases: [组距, 组数, 频数和频率, 频数表]
    definition: 把数据分成若干组，组的个数叫作组数，每组两个端点之间的距离叫作组距，落在一个组内的数据的个数叫作这组的频数。列出各组及其频数的表叫作频数分布表。
    keyPoints:
      - 先求最大值与最小值的差，再定组距和组数，最后划记、列表。
      - 各组的频数之和等于数据总数。频数与总数的比叫作频率，各组的频率之和是 $1$。
      - 每组通常包含左端点、不包含右端点，如 $150\le x<155$，使每个数据恰好属于一组。
      - 用差除以组距来定组数时，有余数要进一，不能四舍五入；还要检查最大值是否落在最后一组内。
    example: |-
      一组身高数据（单位：cm）的最小值是 $148$，最大值是 $174$，取组距为 $5$，从 $148$ 起分组，应分几组？
      $(174-148)\div5=5.2$。
      分 $5$ 组容纳不下最大值，应分 $6$ 组。
    formulas: [relative-frequency]
  - id: histogram
    section: '12.2'
    title: 直方图
    english: Histograms
    aliases: [频数分布直方图, 频数直方图, 频率分布直方图]
    definition: 在横轴上标出各组的范围，以组距为底画一排相连的小长方形，用它们的面积表示各组的频数，这样的统计图叫作频数分布直方图。
    figure: &histogram
      about: 成绩的直方图，从 60 分到 100 分每 10 分一组，频数依次是 4、10、16、10
      stretch: true
      points: { _O: [50, 0] }
      draw:
        - arrow _O (108,0) thin
        - arrow _O (50,19) thin
        - polygon (60,0) (70,0) (70,4) (60,4) shaded
        - polygon (70,0) (80,0) (80,10) (70,10) shaded
        - polygon (80,0) (90,0) (90,16) (80,16) shaded
        - polygon (90,0) (100,0) (100,10) (90,10) shaded
        - label (65,5.5) "4"
        - label (75,11.5) "10"
        - label (85,17.5) "16"
        - label (95,11.5) "10"
        - label (60,-1.6) "60"
        - label (70,-1.6) "70"
        - label (80,-1.6) "80"
        - label (90,-1.6) "90"
        - label (100,-1.6) "100"
        - label (109,2) "\text{成绩}"
        - label (50,20.7) "\text{频数}"
    keyPoints:
      - 小长方形的高是频数与组距的比。等距分组时，高与频数成正比，通常直接用高表示频数。
      - 从图中能看出数据集中在哪一段、分布是否对称。
      - 直方图的横轴是连续的数值范围，长方形之间不留空隙；条形图的横轴是类别，长条彼此分开。
      - 直方图只给出每组有多少个数据，读不出每个数据的具体数值。
    exampleFigure: *histogram
    example: |-
      如图是某班的测验成绩，每组含左端点、不含右端点。求不低于 $80$ 分的人数所占的百分比。
      总人数是 $4+10+16+10=40$。
      不低于 $80$ 分的有 $16+10=26$（人），$26\div40=0.65$，占 $65\%$。
    examExample: |-
      学校随机抽取部分学生，调查每天的锻炼时间 $t$（单位：分钟），画出如图的直方图（每组含左端点，不含右端点），其中第二组还没有画。已知 $40\le t<50$ 这一组占被调查人数的 $36\%$。
      （1）求样本容量和第二组的频数；
      （2）估计全校 $1200$ 名学生中，每天锻炼不少于 $40$ 分钟的人数。
      解：（1）样本容量是 $18\div36\%=50$。
      第二组的频数是 $50-6-18-9-5=12$。
      （2）样本中不少于 $40$ 分钟的有 $18+9+5=32$（人）。
      $1200\times\frac{32}{50}=768$（人）。
      答：估计全校约有 $768$ 人每天锻炼不少于 $40$ 分钟。
    examFigure:
      about: 锻炼时间的直方图，从 20 分钟到 70 分钟每 10 分钟一组，频数依次是 6、未画出、18、9、5
      stretch: true
      draw:
        - arrow (12,0) (78,0) thin
        - arrow (12,0) (12,21) thin
        - polygon (20,0) (30,0) (30,6) (20,6) shaded
        - polygon (40,0) (50,0) (50,18) (40,18) shaded
        - polygon (50,0) (60,0) (60,9) (50,9) shaded
        - polygon (60,0) (70,0) (70,5) (60,5) shaded
        - label (25,7.6) "6"
        - label (45,19.6) "18"
        - label (55,10.6) "9"
        - label (65,6.6) "5"
        - label (20,-1.8) "20"
        - label (30,-1.8) "30"
        - label (40,-1.8) "40"
        - label (50,-1.8) "50"
        - label (60,-1.8) "60"
        - label (70,-1.8) "70"
        - label (78,2) "t"
        - label (12,23) "\text{频数}"
    formulas: [relative-frequency]
  - id: trend-chart
    section: '12.2'
    title: 趋势图
    english: Trend charts
    aliases: [散点图, 趋势线, 预测]
    definition: 把两个量的每对数据描成一个点，再画一条尽可能靠近所有这些点的线（直线或曲线），用来描述两个量之间的关系，这样的统计图叫作趋势图。
    figure: &trend-chart
      about: 气温与冷饮销量的六个散点，大致分布在一条上升的直线附近
      stretch: true
      points: { _O: [18, 0] }
      draw:
        - arrow _O (35,0) thin
        - arrow _O (18,95) thin
        - dot (20,24) (22,25) (24,44) (26,46) (28,65) (30,66)
        - segment (19,15) (33,85) accent
        - segment (32,0) (32,80) (18,80) dashed thin
        - segment (20,0) (20,3) thin
        - segment (24,0) (24,3) thin
        - segment (28,0) (28,3) thin
        - segment (18,40) (18.3,40) thin
        - label (20,-8) "20"
        - label (24,-8) "24"
        - label (28,-8) "28"
        - label (32,-8) "32"
        - label (16.8,40) "40"
        - label (16.8,80) "80"
        - label (18,104) "\text{杯数}"
        - label (35,10) "\text{气温}"
    keyPoints:
      - 散点大致排成一条带子时可以画直线，并使点比较均匀地分布在直线两侧。
      - 直线从左到右上升，说明一个量增大时另一个量大体也增大；下降则相反。
      - 沿趋势线可以作预测，但结果只是估计，离已有数据越远越不可靠。
      - 趋势线不必经过每个点，这与逐点连接的折线图不同。
    exampleFigure: *trend-chart
    example: |-
      如图是某店六天的最高气温（单位：℃）与冷饮销量，预测最高气温为 $32$ ℃ 时的销量。
      在趋势线上找到横坐标为 $32$ 的点，它的纵坐标约是 $80$。
      预测能卖出约 $80$ 杯。
  - id: reading-paired-charts
    section: 专题
    title: 专题：条形图与扇形图的综合
    english: Reading a bar chart with a pie chart
    aliases: [双统计图, 补全条形图, 统计图综合题, 两幅不完整的统计图]
    definition: 同一次调查画成两幅不完整的图，条形图给数量，扇形图给百分比。先用在两幅图中都有数据的那一类求出总数，其余的量就都能求出。
    figure: &reading-paired-charts
      about: 条形图中甲 24 人，乙未画出，丙 20 人，丁 8 人；扇形图中只标出甲占百分之 30
      points: { _O: [10.2, 2.6], _A: 'polar(_O, 2.6, 90)', _B: 'polar(_O, 2.6, -18)', _C: 'polar(_O, 2.6, -144)', _D: 'polar(_O, 2.6, 126)' }
      draw:
        - arrow (0,0) (6.8,0) thin
        - arrow (0,0) (0,5.6) thin
        - polygon (0.6,0) (1.5,0) (1.5,4.2) (0.6,4.2) shaded
        - polygon (3.6,0) (4.5,0) (4.5,3.5) (3.6,3.5) shaded
        - polygon (5.1,0) (6,0) (6,1.4) (5.1,1.4) shaded
        - label (1.05,4.7) "24"
        - label (4.05,4) "20"
        - label (5.55,1.9) "8"
        - label (1.05,-0.6) "\text{甲}"
        - label (2.55,-0.6) "\text{乙}"
        - label (4.05,-0.6) "\text{丙}"
        - label (5.55,-0.6) "\text{丁}"
        - label (0,6.2) "\text{人数}"
        - sector _O _B _A shaded
        - circle _O 2.6
        - segment _C _O _D
        - label (11.3,3.85) "\text{甲}"
        - label (11.5,2.95) "30\%"
        - label (10.4,1.1) "\text{乙}"
        - label (8.7,2.85) "\text{丙}"
        - label (9.62,4.4) "\text{丁}"
    keyPoints:
      - 识别：题目给出“两幅不完整的统计图”，或一张表配一幅图，要求补全并估计总体。
      - 道理：两幅图说的是同一批数据，每一类都满足“数量 ÷ 总数 = 百分比”。图中甲的数量和百分比都已知，它就是突破口。
      - 顺序：求总数；用总数减去已知各类，补全条形图；用百分比乘 $360^\circ$ 求圆心角；用百分比乘总体的个体数作估计。
      - 没有哪一类两样都已知时，把几类合起来，用它们的数量之和除以百分比之和。
      - 易错：拿一类的数量去除以另一类的百分比；补画长条后忘了标数；估计全校时乘的却是样本容量。
    exampleFigure: *reading-paired-charts
    example: |-
      学校随机抽取部分学生，调查他们最喜欢甲、乙、丙、丁四个社团中的哪一个（每人选一个），画出如图两幅不完整的统计图。
      （1）共调查了多少人？其中选乙的有多少人？
      （2）求扇形图中乙的圆心角；
      （3）估计全校 $1600$ 名学生中最喜欢丙的人数。
      解：（1）选甲的有 $24$ 人，占 $30\%$。
      共调查了 $24\div30\%=80$（人）。
      选乙的有 $80-24-20-8=28$（人）。
      （2）$360^\circ\times\frac{28}{80}=126^\circ$。
      （3）$1600\times\frac{20}{80}=400$（人）。
      答：估计全校约有 $400$ 人最喜欢丙。
    formulas: [total-from-a-part, pie-chart-angle, population-count-estimate]
formulas:
  - id: population-count-estimate
    category: statistics
    name: 用样本估计总体中的数量
    english: Estimating a count from a sample
    aliases: [样本估计总体, 估计人数]
    statement: 总体中某一类的数量，可以用总体的个体数乘这一类在样本中的比例来估计。
    latex: M=N\cdot\frac{m}{n}
    conditions: 样本是随机抽取的，有代表性；算出的 $M$ 是估计值。
    variables: { M: 总体中这一类个体数的估计值, N: 总体的个体数, m: 样本中这一类的个体数, n: 样本容量 }
    check:
      let:
        sample: ints(int(10, 30), 1, 3)
        all: range(1, int(2, 9)).flatMap(() => sample)
        n: sample.length
        m: sample.filter(v => v === 1).length
        N: all.length
        M: all.filter(v => v === 1).length
  - id: pie-chart-angle
    category: statistics
    name: 扇形图的圆心角
    english: Angle of a sector in a pie chart
    aliases: [扇形统计图圆心角, 饼图角度]
    statement: 某部分对应的圆心角，等于周角乘这部分占总数的百分比。
    latex: \alpha=\frac{m}{n}\times360^\circ
    conditions: 各部分互不重叠，合起来正好是全体。
    variables: { \alpha: 这部分对应扇形的圆心角, m: 这部分的数量, n: 总数 }
    check:
      let:
        n: int(5, 60)
        m: int(1, n - 1)
        step: angle([1, 0], [0, 0], [cos(360 / n), sin(360 / n)])
      means: { \alpha: 'sum(range(1, m).map(() => step))' }
  - id: total-from-a-part
    category: statistics
    name: 由部分求总数
    english: Finding the total from a part
    aliases: [求样本容量, 求调查总人数]
    statement: 总数等于某部分的数量除以这部分所占的百分比。
    latex: n=\frac{m}{p}
    conditions: $m$ 与 $p$ 必须属于同一部分，且 $p>0$。
    variables: { n: 总数或样本容量, m: 某部分的数量, p: 这部分所占的百分比 }
    check:
      let:
        data: ints(int(10, 50), 1, 4)
        n: data.length
        m: data.filter(v => v === 1).length
        p: chance(data, v => v === 1)
      where: m > 0
  - id: relative-frequency
    category: statistics
    name: 频率与频数
    english: Relative frequency
    aliases: [频率公式, 频数除以总数]
    statement: 一组的频率等于这组的频数与数据总数的比；各组的频率之和是 $1$。
    latex: f=\frac{m}{n}
    conditions: 每个数据恰好属于一组，$n$ 是正整数。
    variables: { f: 这一组的频率, m: 这一组的频数, n: 数据总数 }
    check:
      let:
        data: ints(int(10, 50), 60, 99)
        n: data.length
        m: data.filter(v => v >= 80).length
        f: 'mean(data.map(v => v >= 80 ? 1 : 0))'
