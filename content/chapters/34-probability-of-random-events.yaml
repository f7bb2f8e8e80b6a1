id: probability-of-random-events
number: 34
grade: 9
term: 2
title: 随机事件的概率
english: The probability of random events
sections:
  '34.1': 随机事件与概率
  '34.2': 用列举法求概率
  '34.3': 用频率估计概率
  专题: 方法与模型
points:
  - id: random-events
    section: '34.1'
    title: 随机事件
    english: Random events
    aliases: [必然事件, 不可能事件, 确定性事件, 确定事件, 不确定事件, 可能性的大小]
    definition: 在一定条件下，必然发生的事件是必然事件，必然不发生的事件是不可能事件，可能发生也可能不发生的事件是随机事件。
    keyPoints:
      - 必然事件和不可能事件的结果事先就能确定，统称确定性事件。
      - 随机事件发生的可能性有大有小：袋中的球只有颜色不同时，哪种颜色的球多，摸到它的可能性就大。
      - 事件的类型取决于条件。从全是红球的袋中摸出红球是必然事件，放入一个白球后就成了随机事件。
      - “很可能”不是必然，“几乎不可能”也不是不可能，它们都是随机事件。
    example: |-
      掷一枚骰子，“点数小于 $7$”“点数是 $0$”“点数是偶数”各是什么事件？
      点数只能是 $1$ 到 $6$ 的整数。
      它们依次是必然事件、不可能事件和随机事件。
  - id: meaning-of-probability
    section: '34.1'
    title: 概率的意义
    english: What probability means
    aliases: [概率的概念, 几率, 概率的取值范围]
    definition: 刻画随机事件 $A$ 发生的可能性大小的数值，叫作事件 $A$ 发生的概率，记作 $P(A)$。
    keyPoints:
      - 概率在 $0$ 到 $1$ 之间。必然事件的概率是 $1$，不可能事件的概率是 $0$。
      - 概率越接近 $1$，事件越可能发生；越接近 $0$，越不容易发生。
      - 概率不保证某几次试验的结果：中奖概率是 $1\%$，买 $100$ 张也可能都不中。
      - 硬币没有“记忆”：即使已经连续几次正面向上，下一次正面向上的概率仍是 $\frac{1}{2}$。
    example: |-
      “明天本市的降水概率是 $80\%$”，是说明天有 $80\%$ 的时间下雨吗？
      不是。它表示明天下雨这件事发生的可能性较大。
      它不表示下雨的时长或范围，明天也可能不下雨。
    formulas: [probability-bounds]
  - id: equally-likely-outcomes
    section: '34.1'
    title: 等可能事件的概率
    english: Probability with equally likely outcomes
    aliases: [概率公式, 古典概型, 摸球问题, 掷骰子, 掷色子]
    definition: 一次试验有 $n$ 种可能的结果，并且它们发生的可能性相等，如果事件 $A$ 包含其中的 $m$ 种，那么 $P(A)=\frac{m}{n}$。
    keyPoints:
      - 使用前确认两点：结果只有有限种，每种结果的可能性相等。
      - 一个事件发生的概率与不发生的概率之和是 $1$；它发生的结果不好数时，可以改数它不发生的结果。
      - 已知概率求球的个数，可以列方程；放入或取出球后，总数也要跟着改变。
      - 摸球时等可能的是“每一个球”，不是“每一种颜色”。
    example: |-
      袋中有 $3$ 个红球和 $5$ 个白球，它们只有颜色不同。随机摸出一个，求摸到红球的概率。
      共有 $8$ 种等可能的结果，其中 $3$ 种是红球。
      所以摸到红球的概率是 $\frac{3}{8}$。
    examExample: |-
      袋中有红、白两种球共 $20$ 个，它们只有颜色不同。随机摸出一个，是红球的概率为 $\frac{2}{5}$。
      （1）袋中有多少个白球？
      （2）再放入几个同样的红球，能使摸到红球的概率变为 $\frac{2}{3}$？
      解：（1）红球有 $20\times\frac{2}{5}=8$（个），
      白球有 $20-8=12$（个）。
      （2）设再放入 $x$ 个红球，则
      $\frac{8+x}{20+x}=\frac{2}{3}$。
      解得 $x=16$。
      经检验，$x=16$ 是原方程的解，且符合题意。
      答：再放入 $16$ 个红球。
    formulas: [classical-probability, complement-probability]
  - id: spinner-and-area-probability
    section: '34.1'
    title: 转盘与面积中的概率
    english: Probability with spinners and areas
    aliases: [几何概率, 几何概型, 转盘问题, 飞镖问题]
    definition: 一个点随机落在某个区域内，并且落在面积相等的各部分的可能性相同，那么它落在某一部分的概率，等于这部分的面积与整个区域的面积之比。
    figure: &spinner-and-area-probability
      about: 一个转盘，扇形甲的圆心角是 120 度，其余部分是扇形乙
      points: { _O: [0, 0], _A: 'polar(_O, 3, 0)', _B: 'polar(_O, 3, 120)' }
      draw:
        - sector _O _A _B shaded
        - circle _O 3
        - angle _A _O _B "120^\circ"
        - arrow _O (1.8,-0.9) accent
        - label (1.15,2.05) "\text{甲}"
        - label (-1.4,-0.9) "\text{乙}"
    keyPoints:
      - 把区域分成面积相等的小块，就转化成了数等可能的结果。
      - 转盘指针落在某个扇形内的概率，等于它的圆心角与 $360^\circ$ 的比。
      - 概率只与所占面积的比例有关，与这部分的形状和位置无关。
      - 各块大小不同时，不能直接数块数。
    exampleFigure: *spinner-and-area-probability
    example: |-
      如图，自由转动转盘一次，求指针落在扇形乙内的概率。
      扇形乙的圆心角是 $360^\circ-120^\circ=240^\circ$。
      所求概率是 $\frac{240}{360}=\frac{2}{3}$。
    formulas: [spinner-probability]
  - id: listing-outcomes-in-a-table
    section: '34.2'
    title: 直接列举法与列表法
    english: Listing outcomes in a table
    aliases: [用列举法求概率, 枚举法, 表格法, 两枚硬币, 两个骰子]
    definition: 把试验的所有等可能结果一一列出，再数出事件包含的结果来求概率，这种方法叫作列举法。试验涉及两个因素时，可以用表格的行和列分别表示它们，这就是列表法。
    keyPoints:
      - 结果较少时直接按顺序写出，如抛两枚硬币有正正、正反、反正、反反四种。
      - 列表时每个格子对应一种结果，可以做到不重复、不遗漏。
      - 同时掷两枚骰子，与把一枚骰子掷两次一样，都有 $36$ 种等可能的结果。
      - $(1,2)$ 与 $(2,1)$ 是两种结果；格子里的和即使相同，也要分别计数。
    exampleFigure:
      about: 两数之和的表格，行和列都是 1、2、3，九个格子中有三个的和是 4
      points: { _A: [0, -1], _B: [6, -1] }
      draw:
        - polygon (4.5,-1) (6,-1) (6,-2) (4.5,-2) shaded thin
        - polygon (3,-2) (4.5,-2) (4.5,-3) (3,-3) shaded thin
        - polygon (1.5,-3) (3,-3) (3,-4) (1.5,-4) shaded thin
        - segment (0,0) (6,0) thin
        - segment (0,0) (0,-4) thin
        - segment (0,-1) (6,-1) thin
        - segment (1.5,0) (1.5,-4) thin
        - segment (0,-2) (6,-2) thin
        - segment (3,0) (3,-4) thin
        - segment (0,-3) (6,-3) thin
        - segment (4.5,0) (4.5,-4) thin
        - segment (0,-4) (6,-4) thin
        - segment (6,0) (6,-4) thin
        - segment _A _B
        - segment (1.5,0) (1.5,-4)
        - label (0.75,-0.5) "\text{和}"
        - label (2.25,-0.5) "1"
        - label (3.75,-0.5) "2"
        - label (5.25,-0.5) "3"
        - label (0.75,-1.5) "1"
        - label (2.25,-1.5) "2"
        - label (3.75,-1.5) "3"
        - label (5.25,-1.5) "4"
        - label (0.75,-2.5) "2"
        - label (2.25,-2.5) "3"
        - label (3.75,-2.5) "4"
        - label (5.25,-2.5) "5"
        - label (0.75,-3.5) "3"
        - label (2.25,-3.5) "4"
        - label (3.75,-3.5) "5"
        - label (5.25,-3.5) "6"
    example: |-
      两个袋中各有标着 $1$，$2$，$3$ 的三个球，球只有标号不同。从两袋中各随机摸出一个，求两数之和为 $4$ 的概率。
      如图列表，最左一列和最上一行分别是从两个袋中摸出的数。
      共有 $9$ 种等可能的结果，和为 $4$ 的有 $3$ 种，概率是 $\frac{3}{9}=\frac{1}{3}$。
    examExample: |-
      甲盒中三张卡片上写着 $1$，$2$，$3$，乙盒中三张卡片上写着 $-1$，$1$，$2$。从两盒中各随机抽一张，上面的数依次记为 $m$，$n$。
      （1）求 $n$ 是正数的概率；
      （2）求方程 $x^2+mx+n=0$ 有实数根的概率。
      解：（1）三种等可能的结果中有两种是正数，概率是 $\frac{2}{3}$。
      （2）方程有实数根，就是 $m^2-4n$ 不小于 $0$。列表求它的值，左列是 $m$，上行是 $n$：
      $\begin{array}{c|ccc}&-1&1&2\\\hline1&5&-3&-7\\2&8&0&-4\\3&13&5&1\end{array}$
      共有 $9$ 种等可能的结果，不小于 $0$ 的有 $6$ 种。
      $\therefore$ 所求概率是 $\frac{6}{9}=\frac{2}{3}$。
    formulas: [classical-probability, two-step-outcome-count]
  - id: tree-diagram
    section: '34.2'
    title: 画树状图法
    english: Tree diagrams
    aliases: [树状图, 树形图, 树图]
    definition: 把试验按步骤分层，从每一步的每种结果出发，画出下一步所有可能的结果，这样的图叫作树状图。从起点到末端的每条路径表示一种结果。
    figure: &tree-diagram
      about: 抛三次硬币的树状图，每层分出正、反两枝，末端共有八种结果
      points: { _S: [3.5, 4.3] }
      draw:
        - segment (1.5,3.6) _S (5.5,3.6) thin
        - segment (0.5,2.1) (1.5,2.8) (2.5,2.1) thin
        - segment (4.5,2.1) (5.5,2.8) (6.5,2.1) thin
        - segment (0,0.6) (0.5,1.3) (1,0.6) thin
        - segment (2,0.6) (2.5,1.3) (3,0.6) thin
        - segment (4,0.6) (4.5,1.3) (5,0.6) thin
        - segment (6,0.6) (6.5,1.3) (7,0.6) thin
        - label (1.5,3.2) "\text{正}"
        - label (5.5,3.2) "\text{反}"
        - label (0.5,1.7) "\text{正}"
        - label (2.5,1.7) "\text{反}"
        - label (4.5,1.7) "\text{正}"
        - label (6.5,1.7) "\text{反}"
        - label (0,0.2) "\text{正}"
        - label (1,0.2) "\text{反}"
        - label (2,0.2) "\text{正}"
        - label (3,0.2) "\text{反}"
        - label (4,0.2) "\text{正}"
        - label (5,0.2) "\text{反}"
        - label (6,0.2) "\text{正}"
        - label (7,0.2) "\text{反}"
    keyPoints:
      - 两步试验可以列表，也可以画树状图；三步或更多步时用树状图。
      - 一层对应一步。同一处分出的各枝等可能，同一层各处的枝数又相同，各条路径就是等可能的。两个红球要编号后画成两枝。
      - 作答时写明共有多少种等可能的结果、所求事件占几种，再算概率。
      - 结果的总数是末端的个数，不是各层分枝数的和。
    exampleFigure: *tree-diagram
    example: |-
      把一枚均匀的硬币抛三次，求恰好两次正面向上的概率。
      如图，共有 $8$ 种等可能的结果。
      符合条件的有正正反、正反正、反正正 $3$ 种，概率是 $\frac{3}{8}$。
    formulas: [classical-probability, two-step-outcome-count]
  - id: drawing-with-or-without-replacement
    section: '34.2'
    title: 放回与不放回
    english: Drawing with and without replacement
    aliases: [有放回, 无放回, 一次摸两个, 抽两人]
    definition: 连续抽取两次时，第一次抽出的放回并混匀后再抽，是有放回的抽取；第一次抽出的不再参加第二次，是不放回的抽取。
    keyPoints:
      - 有放回时，两次面对的情况相同，同一个对象可以被抽到两次。
      - 不放回时，第二次少一个对象：列表要去掉对角线，树状图的第二层每处少一枝。
      - “一次摸出两个”“从中选两人”都按不放回处理。
      - 数总结果时区分了先后，数事件包含的结果时也要区分先后。
    example: |-
      袋中有 $2$ 个红球和 $1$ 个白球，它们只有颜色不同。随机摸两次，每次一个，分别求放回和不放回时两次都是红球的概率。
      放回时有 $9$ 种等可能的结果，都是红球的有 $4$ 种，概率是 $\frac{4}{9}$。
      不放回时有 $6$ 种等可能的结果，都是红球的有 $2$ 种，概率是 $\frac{1}{3}$。
    formulas: [two-step-outcome-count, outcome-count-without-replacement]
  - id: fairness-of-games
    section: '34.2'
    title: 游戏的公平性
    english: Fair games
    aliases: [游戏是否公平, 公平吗]
    definition: 在只论输赢的游戏中，如果各方获胜的概率相等，就说游戏规则是公平的。
    keyPoints:
      - 先列举所有等可能的结果，分别求出各方获胜的概率，再比较。
      - 规则不公平时，可以重新分配结果，使各方获胜所包含的等可能结果一样多。
      - 有平局时，双方获胜的概率相等就公平，不必都是 $\frac{1}{2}$。
      - “奇数对偶数”听起来对等，未必公平；也不能凭几局的输赢下结论。
    example: |-
      掷两枚均匀的骰子，点数之积是奇数则甲胜，是偶数则乙胜。公平吗？
      $36$ 种等可能的结果中，两枚都是奇数的有 $9$ 种。
      甲胜的概率是 $\frac{1}{4}$，乙胜的概率是 $\frac{3}{4}$，不公平。
    examExample: |-
      四张背面相同的卡片上写着 $1$，$2$，$3$，$4$。洗匀后甲随机抽一张，不放回，乙再随机抽一张。两数之和是奇数则甲胜，是偶数则乙胜。
      （1）这个游戏公平吗？
      （2）改为甲抽后放回洗匀，乙再抽，游戏公平吗？
      解：（1）列表求和，左列是甲抽的数，上行是乙抽的数：
      $\begin{array}{c|cccc}&1&2&3&4\\\hline1&&3&4&5\\2&3&&5&6\\3&4&5&&7\\4&5&6&7&\end{array}$
      共有 $12$ 种等可能的结果，奇数 $8$ 种，偶数 $4$ 种。
      甲胜的概率是 $\frac{8}{12}=\frac{2}{3}$，乙胜的概率是 $\frac{4}{12}=\frac{1}{3}$。
      $\because\frac{2}{3}\ne\frac{1}{3}$，$\therefore$ 不公平。
      （2）对角线上多出 $4$ 种结果，和都是偶数。
      两人获胜的概率都是 $\frac{8}{16}=\frac{1}{2}$，$\therefore$ 公平。
    formulas: [classical-probability, complement-probability]
  - id: estimating-probability-by-frequency
    section: '34.3'
    title: 用频率估计概率
    english: Estimating probability from frequency
    aliases: [频率的稳定性, 频率与概率, 大量重复试验, 成活率, 发芽率]
    definition: 在相同条件下大量重复试验，事件发生的频率一般会在某个常数附近摆动并趋于稳定，可以用这个常数估计事件的概率。
    keyPoints:
      - 频率是事件发生的次数与试验总次数的比，随试验而变；概率是一个确定的数。
      - 各种结果的可能性不相等或无法列举时，如抛图钉、种子发芽，也能用频率估计概率。
      - 有多批数据时，看试验次数很多时频率稳定在哪里，再用它估计数量。
      - 次数少时频率可能与概率相差很大；次数增加，也不保证频率每一次都更接近概率。
    example: |-
      袋中共有 $40$ 个只有颜色不同的球。每次摸一个后放回摇匀，大量重复后，摸到红球的频率稳定在 $0.3$ 附近。估计红球的个数。
      估计摸到红球的概率是 $0.3$。
      $40\times0.3=12$，红球约有 $12$ 个。
    examExample: |-
      林场移植一种树苗，记录如下：移植 $100$ 棵成活 $84$ 棵，$500$ 棵成活 $458$ 棵，$2000$ 棵成活 $1796$ 棵，$5000$ 棵成活 $4505$ 棵。
      （1）估计这种树苗成活的概率（精确到 $0.1$）；
      （2）希望成活 $7200$ 棵，大约要移植多少棵？
      解：（1）成活的频率依次是
      $\frac{84}{100}=0.84$，$\frac{458}{500}=0.916$，
      $\frac{1796}{2000}=0.898$，$\frac{4505}{5000}=0.901$。
      随着棵数增加，频率稳定在 $0.9$ 附近，
      $\therefore$ 估计成活的概率是 $0.9$。
      （2）$7200\div0.9=8000$（棵）。
      答：大约要移植 $8000$ 棵。
    formulas: [frequency-estimate-of-probability, relative-frequency]
  - id: statistics-with-probability
    section: 专题
    title: 专题：统计与概率的综合
    english: Statistics and probability in one question
    aliases: [统计概率大题, 一男一女的概率, 选两人的概率]
    definition: 这类题先由统计数据求出各类的人数，再从其中一类里随机选人。前半用“数量、总数、百分比”的关系，后半用列表或树状图。
    figure: &statistics-with-probability
      about: 从一名男生和三名女生中先后选两人的树状图，共有 12 条路径，其中 6 条是一男一女
      draw:
        - segment (1,3.3) (5.8,4.5) (4.2,3.3) thin
        - segment (7.4,3.3) (5.8,4.5) (10.6,3.3) thin
        - segment (0,1) (1,2.3) (2,1) accent
        - segment (1,1) (1,2.3) accent
        - segment (3.2,1) (4.2,2.3) accent
        - segment (4.2,1) (4.2,2.3) (5.2,1) thin
        - segment (6.4,1) (7.4,2.3) accent
        - segment (7.4,1) (7.4,2.3) (8.4,1) thin
        - segment (9.6,1) (10.6,2.3) accent
        - segment (10.6,1) (10.6,2.3) (11.6,1) thin
        - label (1,2.8) "A"
        - label (4.2,2.8) "B"
        - label (7.4,2.8) "C"
        - label (10.6,2.8) "D"
        - label (0,0.5) "B"
        - label (1,0.5) "C"
        - label (2,0.5) "D"
        - label (3.2,0.5) "A"
        - label (4.2,0.5) "C"
        - label (5.2,0.5) "D"
        - label (6.4,0.5) "A"
        - label (7.4,0.5) "B"
        - label (8.4,0.5) "D"
        - label (9.6,0.5) "A"
        - label (10.6,0.5) "B"
        - label (11.6,0.5) "C"
    keyPoints:
      - 识别：前几问是统计图表，最后一问是“从中随机选两人，求恰好……的概率”。
      - 道理：等可能的是每一个人，不是“男”“女”两类，所以先给每个人编号。如图，$A$ 是男生，$B$，$C$，$D$ 是女生。
      - 选两人是不放回的抽取：$n$ 个人按先后顺序，共有 $n(n-1)$ 种结果。
      - 完整的解答有三部分：图或表；“共有几种等可能的结果，其中符合条件的有几种”；概率。
      - 易错：让同一个人被选两次；总数区分了先后，数“一男一女”时却只数先男后女。
    exampleFigure: *statistics-with-probability
    example: |-
      学校随机抽取部分学生参加安全知识测试，成绩分为四等。良好的有 $18$ 人，占 $36\%$；合格的有 $22$ 人，待提高的有 $6$ 人，其余为优秀。
      （1）求抽取的人数和优秀的人数；
      （2）估计全校 $1500$ 名学生中，能达到良好或优秀的人数；
      （3）优秀的学生中只有 $1$ 名男生。从优秀的学生中随机选两人，求恰好是一男一女的概率。
      解：（1）抽取了 $18\div36\%=50$（人）。
      优秀的有 $50-18-22-6=4$（人）。
      （2）$1500\times\frac{18+4}{50}=660$，估计约有 $660$ 人。
      （3）记男生为 $A$，三名女生为 $B$，$C$，$D$，画树状图如图。
      共有 $12$ 种等可能的结果，其中一男一女的有 $6$ 种。
      $\therefore$ 所求概率是 $\frac{6}{12}=\frac{1}{2}$。
    formulas: [total-from-a-part, classical-probability, outcome-count-without-replacement]
formulas:
  - id: probability-bounds
    category: statistics
    name: 概率的取值范围
    english: The range of a probability
    aliases: [必然事件的概率, 不可能事件的概率]
    statement: 任何事件的概率都不小于 $0$，也不大于 $1$。
    latex: 0\le P(A)\le1
    conditions: $A$ 是必然事件时 $P(A)=1$，是不可能事件时 $P(A)=0$。
    variables: { P(A): 事件 $A$ 发生的概率 }
    check:
      let: { limit: 'int(0, 6)' }
      means: { P(A): 'chance(range(1, 6), v => v <= limit)' }
  - id: classical-probability
    category: statistics
    name: 概率公式
    english: Probability of equally likely outcomes
    aliases: [古典概型, 等可能事件的概率]
    statement: 事件的概率等于它包含的结果数与所有等可能结果数的比。
    latex: P(A)=\frac{m}{n}
    conditions: 试验的结果只有有限种，并且每种结果发生的可能性相等。
    variables: { P(A): 事件 $A$ 发生的概率, m: 事件 $A$ 包含的结果数, n: 所有等可能的结果数 }
    check:
      let: { n: 'int(2, 40)', m: 'int(0, n)' }
      means: { P(A): 'chance(range(1, n), ball => ball <= m)' }
  - id: complement-probability
    category: statistics
    name: 事件不发生的概率
    english: Probability that an event does not happen
    aliases: [对立事件, 至少有一个, 正难则反]
    statement: 一个事件不发生的概率，等于 $1$ 减去它发生的概率。
    latex: P(B)=1-P(A)
    conditions: 每次试验中，$A$ 与 $B$ 有且只有一个发生。
    variables: { P(A): 事件 $A$ 发生的概率, P(B): 事件 $A$ 不发生的概率 }
    check:
      let: { dice: 'pairs(range(1, 6), range(1, 6))', limit: 'int(1, 12)' }
      means:
        P(A): chance(dice, ([p, q]) => p + q <= limit)
        P(B): chance(dice, ([p, q]) => p + q > limit)
  - id: spinner-probability
    category: statistics
    name: 转盘的概率
    english: Probability on a spinner
    aliases: [几何概率, 面积比]
    statement: 指针落在某个扇形内的概率，等于这个扇形的圆心角与周角的比，也等于它与整个圆的面积比。
    latex: P(A)=\frac{\alpha}{360^\circ}
    conditions: 转盘均匀且自由转动，指针指向各个方向的可能性相同；指在分界线上时重转。
    variables: { P(A): 指针落在这个扇形内的概率, \alpha: 这个扇形的圆心角 }
    check:
      let: { t: '5 * int(1, 71)' }
      means: { \alpha: t, P(A): 'chance(range(1, 72), k => 5 * k - 2.5 < t)' }
  - id: two-step-outcome-count
    category: statistics
    name: 两步试验的结果总数
    english: Outcomes of a two-step trial
    aliases: [有放回, 列表法, 树状图]
    statement: 两步试验的结果总数，等于两步各自的结果数的乘积。
    latex: N=mn
    conditions: 不论第一步的结果是什么，第二步都有 $n$ 种结果。从 $n$ 个对象中有放回地抽两次时，$N=n^2$。
    variables: { N: 结果的总数, m: 第一步的结果数, n: 第二步的结果数 }
    check:
      let: { m: 'int(2, 8)', n: 'int(2, 8)', N: 'pairs(range(1, m), range(1, n)).length' }
  - id: outcome-count-without-replacement
    category: statistics
    name: 不放回抽两次的结果总数
    english: Outcomes of two draws without replacement
    aliases: [无放回, 一次摸两个]
    statement: 不放回地抽两次，第二次可抽的对象比第一次少一个。
    latex: N=n(n-1)
    conditions: $n\ge2$，各对象互相区分，并且区分抽取的先后顺序。
    variables: { N: 结果的总数, n: 对象的个数 }
    check:
      let: { n: 'int(2, 9)', N: 'pairs(range(1, n), range(1, n)).filter(([p, q]) => p !== q).length' }
  - id: frequency-estimate-of-probability
    category: statistics
    name: 概率的频率估计
    english: Frequency as an estimate of probability
    aliases: [用频率估计概率]
    statement: 大量重复试验时，可以用事件发生的频率作为它的概率的估计值。
    latex: P(A)\approx\frac{m}{n}
    conditions: 各次试验的条件相同、互不影响，并且试验次数足够多。
    variables: { P(A): 事件 $A$ 发生的概率, m: 事件 $A$ 发生的次数, n: 试验的总次数 }
