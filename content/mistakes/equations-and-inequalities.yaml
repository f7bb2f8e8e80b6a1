id: equations-and-inequalities
order: 2
title: 方程与不等式
english: Equations and inequalities
items:
  - id: transposing-without-sign-change
    title: 两边都有未知数的方程
    aliases: [移项不变号, 移项忘变号]
    problem: 解方程 $5x-2=3x+8$。
    wrongWork: |-
      移项，得 $5x-3x=8-2$。
      所以 $2x=6$，$x=3$。
    wrongAnswer: $x=3$
    errorAnalysis: 把 $-2$ 原样搬到了右边。要去掉左边的 $-2$，得在两边同时加 $2$，所以它到右边后应是 $+2$。
    correctSolution: |-
      移项，得 $5x-3x=8+2$。
      合并同类项，得 $2x=10$。
      系数化为 $1$，得 $x=5$。
    answer: $x=5$
    points: [transposing-terms]
    check: { solves: shown(1), for: x }

  - id: dividing-the-wrong-way-round
    title: 把分数系数化为 1
    aliases: [系数化为1除反, 乘倒数]
    problem: 解方程 $-\frac{2}{3}x=6$。
    wrongWork: $x=6\times\left(-\frac{2}{3}\right)=-4$。
    wrongAnswer: $x=-4$
    errorAnalysis: 看到 $6$ 和 $3$ 能约分，就顺手乘了系数。要使 $x$ 的系数变成 $1$，应除以这个系数，也就是乘它的倒数。
    correctSolution: |-
      两边乘 $-\frac{3}{2}$，得 $x=6\times\left(-\frac{3}{2}\right)$。
      所以 $x=-9$。
      检验：$-\frac{2}{3}\times(-9)=6$。
    answer: $x=-9$
    points: [solving-by-combining-terms]
    check: { solves: shown(1), for: x }

  - id: constant-skipped-clearing-denominators
    title: 去分母时不含分母的项
    aliases: [去分母漏乘]
    problem: 解方程 $\frac{x+1}{2}-1=\frac{x}{3}$。
    wrongWork: |-
      两边乘 $6$，得 $3(x+1)-1=2x$。
      解得 $x=-2$。
    wrongAnswer: $x=-2$
    errorAnalysis: 以为去分母只与分数有关，漏乘了 $-1$。等式的性质要求整个左边、整个右边都乘 $6$，每一项都要乘到。
    correctSolution: |-
      两边乘 $6$，得 $3(x+1)-6=2x$。
      去括号，得 $3x+3-6=2x$。
      移项、合并同类项，得 $x=3$。
    answer: $x=3$
    points: [clearing-denominators]
    check: { solves: shown(1), for: x }

  - id: numerator-loses-its-brackets
    title: 减号后面的分数怎样去分母
    aliases: [去分母忘加括号, 分数线的括号作用]
    problem: 解方程 $\frac{x}{2}-\frac{x-3}{4}=2$。
    wrongWork: |-
      两边乘 $4$，得 $2x-x-3=8$。
      解得 $x=11$。
    wrongAnswer: $x=11$
    errorAnalysis: 减去的是整个分子 $x-3$。分数线本来起着括号的作用，去掉它却不补上括号，$-3$ 就没有变号。
    correctSolution: |-
      两边乘 $4$，得 $2x-(x-3)=8$。
      去括号，得 $2x-x+3=8$。
      解得 $x=5$。
    answer: $x=5$
    points: [clearing-denominators, solving-equations-with-brackets]
    check: { solves: shown(1), for: x }

  - id: decimal-denominators-scale-everything
    title: 分母是小数的方程
    aliases: [小数分母化整]
    problem: 解方程 $\frac{x}{0.2}-\frac{x-1}{0.5}=5$。
    wrongWork: |-
      把分母化为整数，得 $\frac{10x}{2}-\frac{10x-10}{5}=50$。
      即 $3x+2=50$，$x=16$。
    wrongAnswer: $x=16$
    errorAnalysis: 混淆了分数的基本性质和等式的性质。分子、分母同乘 $10$，分数的值没有变，所以右边也不该变。
    correctSolution: |-
      分子、分母同乘 $10$，得 $\frac{10x}{2}-\frac{10x-10}{5}=5$。
      即 $5x-(2x-2)=5$。
      所以 $3x=3$，$x=1$。
    answer: $x=1$
    points: [clearing-denominators]
    check: { solves: shown(1), for: x }

  - id: matching-ratio-reversed
    title: 配套问题中的倍数关系
    aliases: [配套乘反, 螺栓螺母]
    problem: $30$ 名工人每人每天可做 $10$ 个螺栓或 $20$ 个螺母，$1$ 个螺栓配 $2$ 个螺母。安排多少人做螺栓，每天的产品恰好配套？
    wrongWork: |-
      设 $x$ 人做螺栓，则 $10x=2\times20(30-x)$。
      解得 $x=24$。
    wrongAnswer: $24$ 人
    errorAnalysis: 照着“$1$ 配 $2$”的字面把 $2$ 乘在螺母一边。螺母本来就多，应当是螺栓数的 $2$ 倍才与螺母数相等。
    correctSolution: |-
      设 $x$ 人做螺栓，每天做螺栓 $10x$ 个、螺母 $20(30-x)$ 个。
      螺母数是螺栓数的 $2$ 倍：$20(30-x)=2\times10x$。
      解得 $x=15$，这时有 $150$ 个螺栓和 $300$ 个螺母。
    answer: $15$ 人
    points: [matching-parts-problems]
    check:
      value: range(1, shown(1) - 1).filter(n => shown(2)*n / shown(4) === shown(3)*(shown(1) - n) / shown(5))

  - id: profit-rate-on-selling-price
    title: 已知售价和利润率求进价
    aliases: [利润率的基数, 盈亏问题]
    problem: 一个书包卖 $120$ 元，利润率是 $20\%$，求它的进价。
    wrongWork: 利润是 $120\times20\%=24$（元），进价是 $120-24=96$（元）。
    wrongAnswer: $96$ 元
    errorAnalysis: 拿已知的售价当了基数。利润率是利润占进价的百分比；若进价是 $96$ 元，利润率就成了 $25\%$。
    correctSolution: |-
      设进价为 $x$ 元，则利润是 $0.2x$ 元。
      列方程：$x+0.2x=120$。
      解得 $x=100$。
    answer: $100$ 元
    points: [profit-and-discount-problems]
    check:
      value: roots(cost => (shown(1) - cost) / cost - shown(2), 1, shown(1))

  - id: distance-apart-after-meeting
    title: 相向而行，何时相距一定的路程
    aliases: [相遇前相遇后, 行程问题漏解]
    problem: 两地相距 $300$ 千米，两车分别从两地同时出发，相向而行，速度分别是每小时 $60$ 千米和 $40$ 千米，各自开到对方的出发地为止。几小时后两车相距 $50$ 千米？
    wrongWork: 设 $x$ 小时后，则 $60x+40x+50=300$，$x=2.5$。
    wrongAnswer: $2.5$ 小时
    errorAnalysis: 只画了相遇前的线段图。两车相遇后继续行驶，距离又从 $0$ 增大，还会再一次相距 $50$ 千米。
    correctSolution: |-
      设 $x$ 小时后两车相距 $50$ 千米。
      相遇前：$60x+40x=300-50$，$x=2.5$。
      相遇后：$60x+40x=300+50$，$x=3.5$。
      这两个时刻两车都还没有到达终点，都符合题意。
    answer: $2.5$ 小时或 $3.5$ 小时
    points: [travel-problems]
    check:
      value: roots(t => abs(min(shown(2)*t, shown(1)) - max(shown(1) - shown(3)*t, 0)) - shown(4), 0, 8)

  - id: tiered-price-on-whole-amount
    title: 分段计费中的高价用在哪一段
    aliases: [阶梯电价, 分段计费]
    problem: 每月用电不超过 $200$ 千瓦时的部分，每千瓦时 $0.5$ 元；超过的部分，每千瓦时 $0.8$ 元。某月电费是 $180$ 元，用电多少？
    wrongWork: 电费超过了 $100$ 元，按高价算：$0.8x=180$，$x=225$。
    wrongAnswer: $225$ 千瓦时
    errorAnalysis: 高价只针对“超过的部分”，前 $200$ 千瓦时仍按低价。总费用是两段费用的和。
    correctSolution: |-
      $200\times0.5=100<180$，所以用电超过 $200$ 千瓦时。
      设用电 $x$ 千瓦时，则 $100+0.8(x-200)=180$。
      解得 $x=300$。
    answer: $300$ 千瓦时
    points: [comparing-plans-with-equations]
    check: { value: 'roots(x => min(x, shown(1)) * shown(2) + max(x - shown(1), 0) * shown(3) - shown(4), 0, 1000)' }

  - id: moving-point-distance-as-position
    title: 动点表示的数与走过的路程
    aliases: [数轴动点, 动点问题]
    problem: 数轴上一个点从表示 $-6$ 的位置出发，每秒向右移动 $2$ 个单位长度。几秒后它与原点相距 $4$ 个单位长度？
    wrongWork: $t$ 秒后它表示 $2t$，由 $2t=4$，得 $t=2$。
    wrongAnswer: $2$ 秒
    errorAnalysis: $2t$ 是走过的路程，加上起点才是它表示的数。而且与原点相距 $4$ 的位置有两个，它会先后经过。
    correctSolution: |-
      $t$ 秒后它表示 $-6+2t$。
      在原点左侧时，$-6+2t=-4$，解得 $t=1$。
      在原点右侧时，$-6+2t=4$，解得 $t=5$。
    answer: $1$ 秒或 $5$ 秒
    points: [moving-points-on-number-line]
    check: { value: 'roots(t => abs(shown(1) + shown(2) * t) - shown(3), 0, 50)' }

  - id: equal-distances-to-axes
    title: 由“到两轴的距离相等”列方程
    aliases: [点到坐标轴的距离, 坐标漏解]
    problem: 点 $(a+1,3a-5)$ 到两条坐标轴的距离相等，求 $a$。
    wrongWork: 由 $a+1=3a-5$，得 $a=3$。
    wrongAnswer: $3$
    errorAnalysis: 距离是坐标的绝对值。绝对值相等的两个数，还可能互为相反数，这时点在第二或第四象限。
    correctSolution: |-
      横、纵坐标相等时，$a+1=3a-5$，解得 $a=3$。
      互为相反数时，$(a+1)+(3a-5)=0$，解得 $a=1$。
    answer: $1$ 或 $3$
    points: [distance-to-axes]
    check: { value: 'range(-20, 20).filter(a => abs(shown(1, { a })[0]) === abs(shown(1, { a })[1]))' }

  - id: substituting-without-brackets
    title: 代入消元时代入一个多项式
    aliases: [代入不加括号, 代入法]
    problem: 解方程组 $\begin{cases}y=x-2\\3x-y=8\end{cases}$
    wrongWork: |-
      代入得 $3x-x-2=8$，$x=5$。
      所以 $y=3$。
    wrongAnswer: $x=5$，$y=3$
    errorAnalysis: 减去 $y$ 就是减去整个 $x-2$。不加括号，减号只管到了 $x$。把结果代入第二个方程就能发现不成立。
    correctSolution: |-
      把 $y=x-2$ 代入第二个方程，得 $3x-(x-2)=8$。
      去括号，得 $2x+2=8$，$x=3$。
      代回 $y=x-2$，得 $y=1$。
    answer: $x=3$，$y=1$
    points: [substitution-method]
    check: { satisfies: shown(1) }

  - id: subtracting-a-negative-term
    title: 加减消元时两式相减
    aliases: [两式相减符号, 加减法]
    problem: 解方程组 $\begin{cases}2x+3y=10\\2x-y=2\end{cases}$
    wrongWork: |-
      两式相减，得 $2y=8$，$y=4$。
      代入第二个方程，得 $x=3$。
    wrongAnswer: $x=3$，$y=4$
    errorAnalysis: 把 $-y$ 自带的负号当成了“相减”的减号。应当计算 $3y-(-y)$，结果是 $4y$。
    correctSolution: |-
      两式相减，得 $3y-(-y)=10-2$。
      即 $4y=8$，$y=2$。
      代入第二个方程，得 $2x-2=2$，$x=2$。
    answer: $x=2$，$y=2$
    points: [elimination-method]
    check: { satisfies: shown(1) }

  - id: scaling-only-the-left-side
    title: 加减消元前把系数化成相反数
    aliases: [方程组漏乘常数项]
    problem: 解方程组 $\begin{cases}x+y=5\\3x-2y=5\end{cases}$
    wrongWork: |-
      第一个方程乘 $2$，得 $2x+2y=5$。
      与第二个方程相加，得 $x=2$，再代入得 $y=3$。
    wrongAnswer: $x=2$，$y=3$
    errorAnalysis: 只想着凑 $y$ 的系数，右边的常数没有乘 $2$，得到的已经不是原来的方程。检验时只代第一个方程也发现不了，两个都要代。
    correctSolution: |-
      第一个方程两边乘 $2$，得 $2x+2y=10$。
      与第二个方程相加，得 $5x=15$，$x=3$。
      代入 $x+y=5$，得 $y=2$。
    answer: $x=3$，$y=2$
    points: [elimination-method]
    check: { satisfies: shown(1) }

  - id: current-speed-not-halved
    title: 由顺流、逆流的时间求水速
    aliases: [流水行船, 顺水逆水]
    problem: 一艘船航行 $72$ 千米，顺流要 $3$ 小时，逆流要 $4$ 小时。求水流的速度。
    wrongWork: 顺流每小时 $24$ 千米，逆流每小时 $18$ 千米，水速是 $24-18=6$（千米/时）。
    wrongAnswer: $6$ 千米/时
    errorAnalysis: 把逆流速度当成了船本身的速度。顺流比静水快一个水速，逆流比静水慢一个水速，两者相差两个水速。
    correctSolution: |-
      设静水速度为 $x$ 千米/时，水速为 $y$ 千米/时。
      由题意得 $x+y=24$，$x-y=18$。
      两式相减，得 $2y=6$，$y=3$。
    answer: $3$ 千米/时
    points: [current-and-wind-problems]
    check:
      value: pairs(range(1, 40), range(1, 20)).filter(p => shown(2)*(p[0] + p[1]) === shown(1) && shown(3)*(p[0] - p[1]) === shown(1)).map(p => p[1])

  - id: misread-coefficient-wrong-equation
    title: 看错系数得到的解还能用吗
    aliases: [看错系数, 错解问题]
    problem: 解由 $ax+y=7$ 和 $x+by=5$ 组成的方程组时，甲只看错了 $a$，得 $x=1$，$y=2$；乙只看错了 $b$，得 $x=2$，$y=1$。求原来的 $a$，$b$。
    wrongWork: 把甲的解代入第一个方程，得 $a=5$；把乙的解代入第二个方程，得 $b=3$。
    wrongAnswer: $a=5$，$b=3$
    errorAnalysis: 这样求出的是两人看错后的系数。甲看错了第一个方程，他的解只能代入没看错的第二个方程；乙正好相反。
    correctSolution: |-
      把甲的解代入第二个方程，得 $1+2b=5$，$b=2$。
      把乙的解代入第一个方程，得 $2a+1=7$，$a=3$。
    answer: $a=3$，$b=2$
    points: [systems-as-a-whole]
    check: { satisfies: 'shown(2, { b, x: shown(4), y: shown(5) }) && shown(1, { a, x: shown(7), y: shown(8) })' }

  - id: integer-solution-negative-divisors
    title: 方程的解是整数，求参数
    aliases: [含参方程, 整数解, 漏负因数]
    problem: 关于 $x$ 的方程 $kx=x+3$ 的解是整数，求整数 $k$。
    wrongWork: $x=\frac{3}{k-1}$，所以 $k-1$ 是 $1$ 或 $3$，$k$ 是 $2$ 或 $4$。
    wrongAnswer: $2$ 或 $4$
    errorAnalysis: 整数包括负整数，分母还可以是 $-1$ 和 $-3$。题目说“正整数解”时，才只取正的。
    correctSolution: |-
      整理，得 $(k-1)x=3$。$k$ 是 $1$ 时方程无解。
      $k\ne1$ 时，$x=\frac{3}{k-1}$。
      $k-1$ 可以是 $-3$，$-1$，$1$，$3$。
    answer: $-2$，$0$，$2$ 或 $4$
    points: [equations-with-a-parameter]
    check: { value: 'range(-12, 12).filter(k => range(-12, 12).some(x => shown(2, { k, x })))' }

  - id: inequality-direction-not-reversed
    title: 解不等式的最后一步
    aliases: [除以负数不变号, 不等号方向]
    problem: 解不等式 $2x+1>5x+7$。
    wrongWork: |-
      移项、合并同类项，得 $-3x>6$。
      所以 $x>-2$。
    wrongAnswer: $x>-2$
    errorAnalysis: 沿用了解方程的习惯。两边除以负数，不等号要改变方向。取 $x=0$ 代入，得 $1>7$，可见解集不对。
    correctSolution: |-
      移项，得 $2x-5x>7-1$。
      合并同类项，得 $-3x>6$。
      两边除以 $-3$，不等号改变方向，得 $x<-2$。
    answer: $x<-2$
    points: [solving-linear-inequalities, properties-of-inequalities]
    check: { solves: shown(1), for: x }

  - id: dividing-by-a-hidden-negative
    title: 系数含字母的不等式
    aliases: [含参不等式, 字母系数的正负]
    problem: 已知 $a<1$，解关于 $x$ 的不等式 $(a-1)x>2a-2$。
    wrongWork: 右边是 $2(a-1)$，两边除以 $a-1$，得 $x>2$。
    wrongAnswer: $x>2$
    errorAnalysis: $a-1$ 前面看不到负号，就被当成了正数。除以含字母的式子之前，必须先根据条件判断它的符号。
    correctSolution: |-
      不等式化为 $(a-1)x>2(a-1)$。
      因为 $a<1$，所以 $a-1<0$。
      两边除以 $a-1$，不等号改变方向，得 $x<2$。
    answer: $x<2$
    points: [properties-of-inequalities]
    check: { solves: '[-5, 0, 0.5].every(a => shown(3, { a }))', for: x }

  - id: rounding-out-of-the-solution-set
    title: “至少”问题的整数答案
    aliases: [不等式应用题取整, 进一法, 竞赛得分]
    problem: 知识竞赛共 $20$ 题，答对一题得 $5$ 分，答错或不答扣 $2$ 分。得分要不低于 $60$ 分，至少要答对几题？
    wrongWork: |-
      由 $5x-2(20-x)\ge60$，得 $x\ge\frac{100}{7}$。
      $\frac{100}{7}$ 约为 $14.3$，所以至少答对 $14$ 题。
    wrongAnswer: $14$ 题
    errorAnalysis: 四舍五入得到的 $14$ 不在解集内，答对 $14$ 题只有 $58$ 分。应当取解集中最小的整数。
    correctSolution: |-
      设答对 $x$ 题，则 $5x-2(20-x)\ge60$。
      解得 $x\ge\frac{100}{7}$，这个数在 $14$ 与 $15$ 之间。
      $x$ 是整数，最小取 $15$。
    answer: $15$ 题
    points: [modelling-with-inequalities]
    check:
      value: range(0, shown(1)).find(n => shown(2)*n - shown(3)*(shown(1) - n) >= shown(4))

  - id: same-direction-read-as-between
    title: 两个解集的公共部分
    aliases: [同大取大, 不等式组口诀用错]
    problem: 解不等式组 $\begin{cases}x+1>0\\2x-6\ge0\end{cases}$
    wrongWork: 分别解得 $x>-1$，$x\ge3$，所以解集是 $-1<x\le3$。
    wrongAnswer: $-1<x\le3$
    errorAnalysis: 以为不等式组的解集总是夹在两个界点之间。这两个解集都向右，画在数轴上，重叠的是 $3$ 和它右边的部分。
    correctSolution: |-
      解第一个不等式，得 $x>-1$。
      解第二个不等式，得 $x\ge3$。
      同大取大，公共部分是 $x\ge3$。
    answer: $x\ge3$
    solutionFigure:
      about: 数轴上从空心的 -1 和实心的 3 出发的两个解集都向右，3 的右边重叠
      draw:
        - polygon (3,0) (5.2,0) (5.2,0.5) (3,0.5) shaded thin
        - numberline -2 5
        - segment (-1,0) (-1,0.9) (5.2,0.9) accent
        - segment (3,0) (3,0.5) (5.2,0.5) accent
        - dot (-1,0) hollow accent
        - dot (3,0) accent
    points: [system-of-inequalities]
    check: { solves: shown(1), for: x }

  - id: non-negative-solutions-omit-zero
    title: 不等式的非负整数解
    aliases: [非负整数, 整数解漏0]
    problem: 不等式 $3x-2\le x+4$ 有几个非负整数解？
    wrongWork: 解得 $x\le3$，非负整数解是 $1$，$2$，$3$，共 $3$ 个。
    wrongAnswer: $3$ 个
    errorAnalysis: 把“非负整数”当成了“正整数”。$0$ 不是负数，也是整数，不能漏掉。
    correctSolution: |-
      移项、合并同类项，得 $2x\le6$，即 $x\le3$。
      非负整数包括 $0$ 和正整数。
      符合的有 $0$，$1$，$2$，$3$，共 $4$ 个。
    answer: $4$ 个
    points: [integer-solutions-of-inequalities]
    check:
      value: range(0, 99).filter(x => shown(1, { x })).length

  - id: empty-system-boundary
    title: 不等式组无解时字母的范围
    aliases: [含参不等式组无解, 端点能不能取]
    problem: 关于 $x$ 的不等式组 $\begin{cases}x>a\\x\le2\end{cases}$ 无解，求 $a$ 的取值范围。
    wrongWork: 大大小小找不到，$a$ 应是较大的数，所以 $a>2$。
    wrongAnswer: $a>2$
    errorAnalysis: 口诀只说了两个界点不相等的情形，界点重合时要另外检验。$a=2$ 时，没有一个数既大于 $2$ 又不大于 $2$。
    correctSolution: |-
      $a<2$ 时，解集是 $a<x\le2$，有解。
      $a>2$ 时，两个解集没有公共部分，无解。
      $a=2$ 时，$x>2$ 与 $x\le2$ 也没有公共部分，无解。
      所以 $a\ge2$。
    answer: $a\ge2$
    points: [inequalities-with-parameters]
    check: { solves: '!range(-40, 40).some(i => shown(2, { x: i/4 }))', for: a }

  - id: integer-count-copies-equals-sign
    title: 由整数解的个数求字母的范围
    aliases: [恰有三个整数解, 含参整数解]
    problem: 关于 $x$ 的不等式组 $\begin{cases}x\ge a\\x<4\end{cases}$ 恰有 $3$ 个整数解，求 $a$ 的取值范围。
    wrongWork: 整数解是 $1$，$2$，$3$，而 $x\ge a$ 带等号，所以 $a=1$。
    wrongAnswer: $a=1$
    errorAnalysis: 默认了 $a$ 也是整数。题目只要求解是整数，$a=0.5$ 时整数解同样是这三个。
    correctSolution: |-
      小于 $4$ 的三个最大的整数是 $3$，$2$，$1$。
      $1$ 是解，所以 $a\le1$。
      $0$ 不是解，所以 $a>0$。
      合起来是 $0<a\le1$。
    answer: $0<a\le1$
    points: [inequalities-with-parameters]
    check: { solves: 'range(-50, 50).filter(x => shown(2, { x })).length === shown(3)', for: a }

  - id: plan-ignores-a-limit
    title: 数方案时漏掉一个限制
    aliases: [选择方案, 方案设计, 漏掉限制条件]
    problem: 班级要买钢笔和笔记本共 $20$ 件，钢笔每支 $15$ 元，笔记本每本 $8$ 元。经费不超过 $230$ 元，且钢笔的数量不少于笔记本的一半。有几种买法？
    wrongWork: 设买钢笔 $x$ 支，由 $15x+8(20-x)\le230$ 得 $x\le10$。从 $1$ 支到 $10$ 支，共 $10$ 种。
    wrongAnswer: $10$ 种
    errorAnalysis: 只用了经费的限制，漏掉了“不少于一半”。每个表示不等关系的词对应一个不等式，方案必须同时满足它们。
    correctSolution: |-
      设买钢笔 $x$ 支，则 $\begin{cases}15x+8(20-x)\le230\\x\ge\frac{1}{2}(20-x)\end{cases}$
      解得 $\frac{20}{3}\le x\le10$。
      整数 $x$ 可以取 $7$，$8$，$9$，$10$，共 $4$ 种买法。
    answer: $4$ 种
    points: [choosing-a-plan]
    check: { value: 'range(0, shown(1)).filter(x => shown(2) * x + shown(3) * (shown(1) - x) <= shown(4) && 2 * x >= shown(1) - x).length' }

  - id: discount-on-the-excess-only
    title: 两家商店的优惠哪个合算
    aliases: [选择方案, 超出部分打折]
    problem: 同样的商品，甲店全部按标价的 $90\%$ 收费；乙店不超过 $200$ 元的部分不优惠，超出的部分按 $70\%$ 收费。标价总额 $x$（元）在什么范围时，去乙店更省钱？
    wrongWork: 超过 $200$ 元后，乙店七折，甲店九折，所以 $x>200$ 时乙店省钱。
    wrongAnswer: $x>200$
    errorAnalysis: 乙店只对超出的部分打折，前 $200$ 元比甲店多付了 $20$ 元，要再买一些才能补回来。比较方案要比总费用，不能只比折扣。
    correctSolution: |-
      不超过 $200$ 元时，只有甲店优惠，乙店不会更省。
      超过 $200$ 元时，由 $200+0.7(x-200)<0.9x$，
      得 $-0.2x<-60$，解得 $x>300$。
    answer: $x>300$
    points: [choosing-a-plan, modelling-with-inequalities]
    check: { solves: 'x > 0 && min(x, shown(2)) + shown(3) * max(x - shown(2), 0) < shown(1) * x - 1e-9', for: x }

  - id: extraneous-root-kept
    title: 解分式方程的完整过程
    aliases: [忘记检验, 增根, 验根]
    problem: 解方程 $\frac{1}{x-2}=\frac{4}{x^2-4}$。
    wrongWork: 两边乘 $(x+2)(x-2)$，得 $x+2=4$，所以 $x=2$。
    wrongAnswer: $x=2$
    errorAnalysis: 没有检验。去分母时所乘的式子可能等于 $0$，整式方程的解就未必是原方程的解，即使每一步都没有算错。
    correctSolution: |-
      两边乘 $(x+2)(x-2)$，得 $x+2=4$。
      解得 $x=2$。
      检验：$x=2$ 时 $(x+2)(x-2)=0$，原方程的分母为 $0$。
      所以 $x=2$ 不是原方程的解，原方程无解。
    answer: 无解
    points: [solving-fractional-equations, extraneous-roots-of-fractional-equations]
    check: { solves: shown(1), for: x }

  - id: opposite-denominators-treated-as-same
    title: 分母互为相反数的分式方程
    aliases: [分式方程变号, 分母相反]
    problem: 解方程 $\frac{x}{x-3}+\frac{1}{3-x}=2$。
    wrongWork: |-
      两边乘 $x-3$，得 $x+1=2(x-3)$。
      解得 $x=7$，这时分母不为 $0$。
    wrongAnswer: $x=7$
    errorAnalysis: $3-x$ 与 $x-3$ 互为相反数，约分后得到的是 $-1$。只检验分母是否为 $0$，查不出计算错误。
    correctSolution: |-
      原方程化为 $\frac{x}{x-3}-\frac{1}{x-3}=2$。
      两边乘 $x-3$，得 $x-1=2(x-3)$。
      解得 $x=5$。
      检验：$x=5$ 时 $x-3\ne0$，所以它是原方程的解。
    answer: $x=5$
    points: [solving-fractional-equations]
    check: { solves: shown(1), for: x }

  - id: positive-solution-may-be-extraneous
    title: 分式方程的解是正数，求字母的范围
    aliases: [含参分式方程, 解为正数]
    problem: 关于 $x$ 的方程 $\frac{2x-m}{x-1}=1$ 的解是正数，求 $m$ 的取值范围。
    wrongWork: 去分母解得 $x=m-1$。由 $m-1>0$，得 $m>1$。
    wrongAnswer: $m>1$
    errorAnalysis: “解是正数”首先要求它确实是解。$m=2$ 时求得 $x=1$，它使分母为 $0$，必须排除。
    correctSolution: |-
      去分母，得 $2x-m=x-1$，$x=m-1$。
      解是正数：$m-1>0$，得 $m>1$。
      分母不为 $0$：$m-1\ne1$，得 $m\ne2$。
      所以 $m>1$ 且 $m\ne2$。
    answer: $m>1$ 且 $m\ne2$
    points: [extraneous-roots-of-fractional-equations]
    check:
      solves: '[meet([0, -m], [1, 2 - m], [0, -1], [1, 0])[0]].some(x => x > 1e-12 && abs(x - 1) > 1e-12 && shown(2, { x }))'
      for: m

  - id: no-solution-only-by-extraneous-root
    title: 分式方程无解，求字母的值
    aliases: [无解与增根的区别]
    problem: 关于 $x$ 的方程 $\frac{ax}{x-2}=\frac{4}{x-2}+1$ 无解，求 $a$ 的值。
    wrongWork: 去分母得 $(a-1)x=2$。无解说明 $x=2$，代入得 $a=2$。
    wrongAnswer: $a=2$
    errorAnalysis: 把“无解”等同于“有增根”。去分母后未知数的系数含字母时，整式方程本身也可能无解。
    correctSolution: |-
      去分母，得 $ax=4+x-2$，即 $(a-1)x=2$。
      $a=1$ 时，左边总是 $0$，整式方程无解，原方程也无解。
      $a\ne1$ 时，若整式方程的解是 $x=2$，原方程无解，这时 $a=2$。
      所以 $a=1$ 或 $a=2$。
    answer: $a=1$ 或 $a=2$
    points: [extraneous-roots-of-fractional-equations]
    check:
      value: 'range(-5, 5).filter(a => !range(-240, 240).some(i => shown(2, { a, x: i/60 })))'

  - id: minutes-mixed-with-hours
    title: 分式方程应用题中的时间差
    aliases: [单位不统一, 分钟化小时]
    problem: 去 $10$ 千米外的博物馆，乘车比骑车少用 $20$ 分钟，汽车的速度是骑车的 $2$ 倍。骑车每小时行多少千米？
    wrongWork: |-
      设骑车每小时行 $x$ 千米，则 $\frac{10}{x}-\frac{10}{2x}=20$。
      解得 $x=0.25$。
    wrongAnswer: $0.25$ 千米
    errorAnalysis: 左边的时间以小时为单位，右边却用了分钟。每小时只骑 $250$ 米明显不合常理，应回头检查方程。
    correctSolution: |-
      设骑车每小时行 $x$ 千米，$20$ 分钟是 $\frac{1}{3}$ 小时。
      列方程：$\frac{10}{x}-\frac{10}{2x}=\frac{1}{3}$。
      两边乘 $6x$，得 $60-30=2x$，$x=15$。
      经检验，$x=15$ 是原方程的解，且符合题意。
    answer: $15$ 千米
    points: [fractional-equation-word-problems]
    check:
      value: roots(v => 60*shown(1)/v - 60*shown(1)/(shown(3)*v) - shown(2), 0.1, 100)

  - id: known-root-kills-leading-term
    title: 已知一元二次方程的一个根，求字母
    aliases: [二次项系数不为0, 有一根为0]
    problem: 关于 $x$ 的一元二次方程 $(m-1)x^2+x+m^2-1=0$ 有一个根是 $0$，求 $m$ 的值。
    wrongWork: 把 $x=0$ 代入，得 $m^2-1=0$，所以 $m=\pm1$。
    wrongAnswer: $m=\pm1$
    errorAnalysis: “一元二次方程”本身就是一个条件。$m=1$ 时二次项消失，方程变成 $x=0$，不再是一元二次方程。
    correctSolution: |-
      把 $x=0$ 代入，得 $m^2-1=0$，$m=\pm1$。
      二次项系数 $m-1\ne0$，即 $m\ne1$。
      所以 $m=-1$。
    answer: $m=-1$
    points: [root-of-quadratic-equation, quadratic-equation-concept]
    check:
      value: 'range(-9, 9).filter(m => m - 1 !== 0 && shown(2, { m, x: shown(3) }))'

  - id: square-root-method-one-sign
    title: 用直接开平方法解方程
    aliases: [开平方漏负根, 漏正负号]
    problem: 解方程 $(x-2)^2=9$。
    wrongWork: 开平方，得 $x-2=3$，所以 $x=5$。
    wrongAnswer: $x=5$
    errorAnalysis: 把求平方根当成了求算术平方根。平方等于 $9$ 的数有两个，$x-2$ 也可以是 $-3$。
    correctSolution: |-
      开平方，得 $x-2=\pm3$。
      由 $x-2=3$ 得 $x=5$；由 $x-2=-3$ 得 $x=-1$。
    answer: $x_1=5$，$x_2=-1$
    points: [solving-by-square-roots]
    check: { solves: shown(1), for: x }

  - id: completing-square-on-one-side
    title: 用配方法解方程
    aliases: [配方只加一边]
    problem: 用配方法解方程 $x^2+4x-1=0$。
    wrongWork: |-
      移项得 $x^2+4x=1$，配方得 $(x+2)^2=1$。
      所以 $x_1=-1$，$x_2=-3$。
    wrongAnswer: $x_1=-1$，$x_2=-3$
    errorAnalysis: 左边为了配方加了 $4$，右边却没有加，等式被破坏了。把“两边加 $4$”单独写成一步就不容易漏。
    correctSolution: |-
      移项，得 $x^2+4x=1$。
      两边加 $4$，得 $x^2+4x+4=5$。
      即 $(x+2)^2=5$，$x+2=\pm\sqrt5$。
      所以 $x_1=-2+\sqrt5$，$x_2=-2-\sqrt5$。
    answer: $x_1=-2+\sqrt5$，$x_2=-2-\sqrt5$
    points: [solving-by-completing-square]
    check: { solves: shown(1), for: x }

  - id: formula-before-general-form
    title: 公式法中 a，b，c 的确定
    aliases: [没化一般形式, 求根公式代错]
    problem: 用公式法解方程 $x^2-5x=6$。
    wrongWork: |-
      $a=1$，$b=-5$，$c=6$，$\Delta=25-24=1$。
      $x=\frac{5\pm1}{2}$，所以 $x_1=3$，$x_2=2$。
    wrongAnswer: $x_1=3$，$x_2=2$
    errorAnalysis: 求根公式是针对右边为 $0$ 的一般形式推出的。$6$ 还在右边，移到左边后常数项是 $-6$。
    correctSolution: |-
      化为一般形式：$x^2-5x-6=0$。
      $a=1$，$b=-5$，$c=-6$，$\Delta=25+24=49$。
      $x=\frac{5\pm7}{2}$，所以 $x_1=6$，$x_2=-1$。
    answer: $x_1=6$，$x_2=-1$
    points: [solving-by-formula]
    check: { solves: shown(1), for: x }

  - id: dividing-away-a-root
    title: 两边有相同因式的方程
    aliases: [丢根, 两边同除以未知数, 约去公因式]
    problem: 解方程 $x(x-1)=3(x-1)$。
    wrongWork: 两边除以 $x-1$，得 $x=3$。
    wrongAnswer: $x=3$
    errorAnalysis: 两边除以 $x-1$，等于假定它不是 $0$，而使它等于 $0$ 的 $x=1$ 恰好也是根。应当移项后提公因式。
    correctSolution: |-
      移项，得 $x(x-1)-3(x-1)=0$。
      提公因式，得 $(x-1)(x-3)=0$。
      所以 $x-1=0$ 或 $x-3=0$，即 $x_1=1$，$x_2=3$。
    answer: $x_1=1$，$x_2=3$
    points: [solving-by-factoring]
    check: { solves: shown(1), for: x }

  - id: splitting-a-nonzero-product
    title: 左边已是乘积的方程
    aliases: [右边不为0, 因式分解法误用]
    problem: 解方程 $(x-1)(x+2)=10$。
    wrongWork: 由 $x-1=10$ 或 $x+2=10$，得 $x_1=11$，$x_2=8$。
    wrongAnswer: $x_1=11$，$x_2=8$
    errorAnalysis: 只有积为 $0$ 时，才能断定至少有一个因式是 $0$。积为 $10$ 的两个数有无数对，如 $2$ 和 $5$，其中不一定有 $10$。
    correctSolution: |-
      展开并移项，得 $x^2+x-12=0$。
      分解因式，得 $(x+4)(x-3)=0$。
      所以 $x_1=-4$，$x_2=3$。
    answer: $x_1=-4$，$x_2=3$
    points: [solving-by-factoring]
    check: { solves: shown(1), for: x }

  - id: real-roots-exclude-equal-roots
    title: “有两个实数根”对应的判别式
    aliases: [判别式漏等号, 有实数根]
    problem: 关于 $x$ 的方程 $x^2-6x+k=0$ 有两个实数根，求 $k$ 的取值范围。
    wrongWork: 由 $\Delta=36-4k>0$，得 $k<9$。
    wrongAnswer: $k<9$
    errorAnalysis: 把“两个实数根”读成了“两个不相等的实数根”。$\Delta=0$ 时方程有两个相等的实数根，也符合题意。
    correctSolution: |-
      两个实数根可以相等，所以 $\Delta\ge0$。
      即 $36-4k\ge0$。
      解得 $k\le9$。
    answer: $k\le9$
    points: [discriminant]
    check:
      where: '[1, 2, 5].every(x => shown(2, { x, k: 6*x - x*x }))'
      solves: range(-20, 20).some(t => t*t - 6*t + k <= 0)
      for: k

  - id: vieta-sum-sign
    title: 不解方程，求两根的倒数和
    aliases: [韦达定理符号, 两根之和漏负号]
    problem: $x_1$，$x_2$ 是方程 $2x^2-6x+1=0$ 的两个根，求 $\frac{1}{x_1}+\frac{1}{x_2}$ 的值。
    wrongWork: |-
      $x_1+x_2=\frac{-6}{2}=-3$，$x_1x_2=\frac{1}{2}$。
      原式 $=-3\div\frac{1}{2}=-6$。
    wrongAnswer: $-6$
    errorAnalysis: 两根之和是 $-\frac{b}{a}$，不是 $\frac{b}{a}$。$b$ 本身是负数时，容易以为公式里的负号已经写过了。
    correctSolution: |-
      $x_1+x_2=-\frac{-6}{2}=3$，$x_1x_2=\frac{1}{2}$。
      通分，得 $\frac{1}{x_1}+\frac{1}{x_2}=\frac{x_1+x_2}{x_1x_2}$。
      代入得 $3\div\frac{1}{2}=6$。
    answer: $6$
    points: [roots-and-coefficients]
    check:
      let:
        x1 x2: roots(t => 2*t*t - 6*t + 1, -9, 9)
      where: '[x1, x2].every(x => shown(3, { x }))'
      value: shown(4)

  - id: vieta-without-discriminant
    title: 由两根的平方和求字母的值
    aliases: [韦达定理忘验判别式, 根与系数的关系]
    problem: 方程 $x^2-mx+2m-1=0$ 的两个实数根的平方和是 $7$，求 $m$ 的值。
    wrongWork: |-
      两根之和是 $m$，积是 $2m-1$。
      由 $m^2-2(2m-1)=7$，得 $m=5$ 或 $m=-1$。
    wrongAnswer: $m=5$ 或 $m=-1$
    errorAnalysis: 两根的和与积总能照公式写出来，却不能保证实数根存在。求出的每个值都要代入判别式检验。
    correctSolution: |-
      由根与系数的关系，得 $m^2-2(2m-1)=7$。
      解得 $m=5$ 或 $m=-1$。
      $m=5$ 时，$\Delta=25-36<0$，没有实数根，舍去。
      $m=-1$ 时，$\Delta=1+12>0$，符合题意。
    answer: $m=-1$
    points: [roots-and-coefficients, discriminant]
    check:
      value: range(-9, 9).filter(m => near(sum(roots(t => t*t - m*t + 2*m - 1, -20, 20).filter(x => shown(1, { m, x })).map(t => t*t)), shown(2)))

  - id: substituted-square-sum-negative
    title: 把平方和看成整体来解方程
    aliases: [换元法, 整体代换的范围]
    problem: 实数 $a$，$b$ 满足 $(a^2+b^2)(a^2+b^2-2)=8$，求 $a^2+b^2$ 的值。
    wrongWork: 设 $t=a^2+b^2$，则 $t^2-2t-8=0$，得 $t=4$ 或 $t=-2$。
    wrongAnswer: $4$ 或 $-2$
    errorAnalysis: 换成字母 $t$ 后，忘了它原来的含义。两个实数的平方和不可能是负数，换元时就应写上 $t\ge0$。
    correctSolution: |-
      设 $t=a^2+b^2$，则 $t\ge0$，且 $t(t-2)=8$。
      解得 $t=4$ 或 $t=-2$。
      舍去负值，所以 $a^2+b^2=4$。
    answer: $4$
    points: [choosing-quadratic-method]
    check:
      value: 'pairs(range(0, 20), range(0, 20)).map(p => ({ a: sqrt(p[0] + 0.5), b: sqrt(p[1] + 0.5) })).filter(p => shown(3, p)).map(p => shown(4, p))'

  - id: growth-rate-simply-halved
    title: 两年的平均增长率
    aliases: [增长率除以2, 增长率问题]
    problem: 某校图书馆的藏书两年内从 $10000$ 册增加到 $14400$ 册。求年平均增长率。
    wrongWork: 两年共增长 $44\%$，平均每年增长 $22\%$。
    wrongAnswer: $22\%$
    errorAnalysis: 第二年是在第一年增长后的基础上再增长，两年的基数不同，不能把总增长率平分。每年增长 $22\%$ 会得到 $14884$ 册。
    correctSolution: |-
      设年平均增长率为 $x$，则 $10000(1+x)^2=14400$。
      开平方，得 $1+x=\pm1.2$。
      $x_1=0.2$，$x_2=-2.2$（舍去）。
      年平均增长率是 $20\%$。
    answer: $20\%$
    points: [average-growth-rate]
    check:
      value: roots(p => [1, 2].reduce(books => books + books*p, shown(1)) - shown(2), 0, 1)

  - id: border-counted-on-one-side
    title: 四角剪去正方形做无盖盒子
    aliases: [无盖纸盒, 面积问题]
    problem: 一张长 $10$ 厘米、宽 $8$ 厘米的矩形纸板，四角各剪去一个同样的正方形，折成底面积为 $24$ 平方厘米的无盖盒子。求正方形的边长。
    wrongWork: |-
      设边长为 $x$ 厘米，则 $(10-x)(8-x)=24$。
      解得 $x_1=4$，$x_2=14$（舍去）。
    wrongAnswer: $4$ 厘米
    errorAnalysis: 每条边的两端都剪去了一段，底面的长和宽各减少 $2x$，不是 $x$。画图标出长度再列式。
    correctSolution: |-
      设边长为 $x$ 厘米，$0<x<4$。
      列方程：$(10-2x)(8-2x)=24$。
      整理得 $x^2-9x+14=0$，$x_1=2$，$x_2=7$。
      $7$ 不在范围内，舍去，所以边长是 $2$ 厘米。
    answer: $2$ 厘米
    solutionFigure:
      about: 矩形纸板的四角各有一个边长为 x 的正方形，中间是盒子的底面
      draw:
        - polygon (0,0) (2,0) (2,2) (0,2) shaded thin
        - polygon (8,0) (10,0) (10,2) (8,2) shaded thin
        - polygon (0,6) (2,6) (2,8) (0,8) shaded thin
        - polygon (8,6) (10,6) (10,8) (8,8) shaded thin
        - polygon (0,0) (10,0) (10,8) (0,8)
        - polygon (2,2) (8,2) (8,6) (2,6) dashed accent
        - label (1,-0.6) "x"
        - label (5,-0.6) "10-2x"
        - label (9,-0.6) "x"
    points: [area-problems-with-quadratics]
    check:
      value: roots(t => area([t, t], [shown(1) - t, t], [shown(1) - t, shown(2) - t], [t, shown(2) - t]) - shown(3), 0, shown(2) / 2)

  - id: equation-may-be-linear
    title: “方程有实数根”没说是几次方程
    aliases: [二次项系数含字母, 分类讨论]
    problem: 关于 $x$ 的方程 $kx^2-4x+2=0$ 有实数根，求 $k$ 的取值范围。
    wrongWork: 由 $k\ne0$ 且 $16-8k\ge0$，得 $k\le2$ 且 $k\ne0$。
    wrongAnswer: $k\le2$ 且 $k\ne0$
    errorAnalysis: 题目既没说“一元二次方程”，也没说“两个实数根”，二次项系数可以是 $0$。这时不能用判别式，要直接解。
    correctSolution: |-
      $k$ 是 $0$ 时，方程是 $-4x+2=0$，有实数根 $\frac{1}{2}$。
      $k$ 不是 $0$ 时，由 $16-8k\ge0$，得 $k\le2$。
      两种情况合起来，$k\le2$。
    answer: $k\le2$
    points: [discriminant]
    check: { solves: 'k === 0 ? shown(2, { k, x: 0.5 }) : [1, -1].some(s => 4 - 2 * k >= 0 && shown(2, { k, x: (2 + s * sqrt(4 - 2 * k)) / k }))', for: k }

  - id: fence-longer-than-wall
    title: 靠墙围矩形，两个正根都能要吗
    aliases: [篱笆问题, 墙长限制, 根的取舍]
    problem: 靠一面长 $10$ 米的墙，用 $20$ 米篱笆围成面积为 $48$ 平方米的矩形（靠墙的一边不用篱笆）。与墙垂直的一边长多少米？
    wrongWork: 由 $x(20-2x)=48$，得 $x=4$ 或 $x=6$，都是正数，都符合题意。
    wrongAnswer: $4$ 米或 $6$ 米
    errorAnalysis: 列方程时没有用到墙长，它是留给检验的条件。与墙平行的一边不能比墙还长。
    correctSolution: |-
      设这一边长 $x$ 米，则 $x(20-2x)=48$。
      解得 $x_1=4$，$x_2=6$。
      $20-2\times4=12>10$，舍去；$20-2\times6=8<10$，符合。
    answer: $6$ 米
    points: [area-problems-with-quadratics]
    check: { value: 'roots(x => x * (shown(2) - 2 * x) - shown(3), 0, 10).filter(x => shown(2) - 2 * x <= shown(1))' }

  - id: expression-divided-like-an-equation
    title: 给式子配方时能除以系数吗
    aliases: [配方求最值, 式子与方程混淆]
    problem: 求 $3x^2-12x+18$ 的最小值。
    wrongWork: 各项除以 $3$，得 $x^2-4x+6=(x-2)^2+2$，最小值是 $2$。
    wrongAnswer: $2$
    errorAnalysis: 方程两边同除以一个数，解不变；式子没有“两边”，除以 $3$ 后值就变了。二次项系数只能提到括号外。
    correctSolution: |-
      原式 $=3(x^2-4x+6)$
      $=3(x-2)^2+6$。
      平方不小于 $0$，所以 $x$ 取 $2$ 时有最小值 $6$。
    answer: $6$
    points: [uses-of-completing-the-square]
    check: { value: 'min(...range(-40, 40).map(i => shown(1, { x: i / 4 })))' }
