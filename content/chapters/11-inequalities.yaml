id: inequalities
number: 11
grade: 7
term: 2
title: 不等式与不等式组
english: Inequalities and systems of inequalities
sections:
  '11.1': 不等式
  '11.2': 一元一次不等式
  '11.3': 一元一次不等式组
  专题: 方法与模型
points:
  - id: inequality-concept
    section: '11.1'
    title: 不等式
    english: Inequality
    aliases: [不等号, 不等关系, 大于等于, 小于等于, 列不等式]
    definition: 用不等号（$<$，$>$，$\le$，$\ge$，$\ne$）表示不等关系的式子，叫作不等式。
    keyPoints:
      - 不等式可以不含未知数，如 $3<5$。
      - $a\ge b$ 表示 $a>b$ 或 $a=b$，有一个成立即可，所以 $2\ge2$ 是对的。
      - “至少”“不低于”“不小于”用 $\ge$；“至多”“不超过”“不大于”用 $\le$。
      - “超过”“不足”不含等号；“非负数”包括 $0$，“正数”不包括。
    example: |-
      用不等式表示：$x$ 的 $3$ 倍与 $2$ 的差不大于 $7$。
      $x$ 的 $3$ 倍与 $2$ 的差是 $3x-2$，“不大于”就是小于或等于。
      所以 $3x-2\le7$。

  - id: inequality-solution-set
    section: '11.1'
    title: 不等式的解与解集
    english: Solution set of an inequality
    aliases: [解集, 解不等式, 在数轴上表示解集, 空心实心, 不等式及其解集]
    definition: 使不等式成立的未知数的值叫作不等式的解；一个不等式的所有的解组成它的解集。求解集的过程叫作解不等式。
    keyPoints:
      - 解是一个个具体的数，解集是它们的全体，通常是一个范围。
      - 在数轴上表示解集，先定界点，再定方向：大于向右，小于向左。
      - 包含界点画实心圆点，不包含界点画空心圆圈。
      - 某个范围里的数都是解，它也未必是解集，解集不能漏掉任何一个解。
    example: |-
      写出 $x+2>3$ 的解集，并在数轴上表示。
      比 $1$ 大的数都使它成立，其余的数都不能，所以解集是 $x>1$。
      如图，在 $1$ 处画空心圆圈，向右画线。
    exampleFigure:
      about: 数轴上 1 处是空心圆圈，解集向右延伸
      draw:
        - numberline -2 4
        - segment (1,0) (1,0.6) (4.2,0.6) accent
        - dot (1,0) hollow accent

  - id: properties-of-inequalities
    section: '11.1'
    title: 不等式的性质
    english: Properties of inequalities
    aliases: [不等式的基本性质, 不等号变方向, 乘负数变号, 不等式变号]
    definition: 不等式两边加（或减）同一个数（或式子），不等号的方向不变；两边乘（或除以）同一个正数，方向不变；两边乘（或除以）同一个负数，方向改变。
    keyPoints:
      - 两个数同乘 $-1$ 后，在数轴上的左右顺序颠倒：$2<3$，而 $-2>-3$。
      - 交换不等式的两边，不等号要反向；不等关系可以传递：由 $a>b$，$b>c$，得 $a>c$。
      - 是否变方向，只看所乘或所除以的数是不是负数，与两边原来的正负无关。
      - 两边乘字母时要分正、负、零讨论：由 $a>b$ 不能得到 $ac^2>bc^2$，因为 $c$ 可能是 $0$。
    example: |-
      已知 $a>b$，比较 $1-2a$ 与 $1-2b$。
      两边乘 $-2$，方向改变，得 $-2a<-2b$。
      两边加 $1$，方向不变，得 $1-2a<1-2b$。
    examExample: |-
      已知 $a<b$，下列不等式一定成立的是（　　）
      A．$a-3>b-3$
      B．$ac^2<bc^2$
      C．$5-2a>5-2b$
      D．$a^2<b^2$
      解：A．两边减 $3$，方向不变，应是 $a-3<b-3$。
      B．$c$ 是 $0$ 时两边相等，不成立。
      C．两边乘 $-2$，方向改变，得 $-2a>-2b$；再加 $5$，得 $5-2a>5-2b$，成立。
      D．有反例：$-3<1$，但 $(-3)^2>1^2$。
      故选 C。
    formulas: [inequality-addition-property, inequality-positive-multiple, inequality-negative-multiple, inequality-transitivity]

  - id: comparing-by-difference
    section: '11.1'
    title: 用求差法比较大小
    english: Comparing by subtraction
    aliases: [作差法, 作差比较]
    definition: 两个数或式子的大小可以由它们的差来判断：$a-b$ 是正数时 $a>b$，是 $0$ 时 $a=b$，是负数时 $a<b$。
    keyPoints:
      - 依据是不等式的性质：在 $a-b>0$ 的两边加 $b$，就得到 $a>b$。
      - 先作差，再化简，最后判断符号，不必求出差的具体数值。
      - 减去多项式要加括号；差的符号随字母变化时，要分情况回答。
    example: |-
      比较 $2x^2+x+3$ 与 $x^2+x+1$ 的大小。
      前者减后者，得 $x^2+2$。
      因为 $x^2\ge0$，差总是正数，所以前者较大。
    formulas: [difference-comparison-rule]

  - id: solving-linear-inequalities
    section: '11.2'
    title: 一元一次不等式及其解法
    english: Solving a linear inequality
    aliases: [解一元一次不等式, 1元1次不等式]
    definition: 只含有一个未知数，含未知数的式子都是整式，并且未知数的次数是 $1$ 的不等式，叫作一元一次不等式。
    keyPoints:
      - 解不等式就是利用不等式的性质，把它化成 $x>a$，$x<a$，$x\ge a$ 或 $x\le a$ 的形式。
      - 步骤与解一元一次方程类似：去分母、去括号、移项、合并同类项、系数化为 $1$。
      - 移项时改变的是这一项的符号，不等号的方向不变。
      - 系数化为 $1$ 时，若除以负数，不等号必须改变方向。可以从解集中取一个数代回检验。
    example: |-
      解不等式 $\frac{x-1}{2}\le x+1$。
      去分母，得 $x-1\le2x+2$。
      移项、合并同类项，得 $-x\le3$。
      两边除以 $-1$，得 $x\ge-3$，如图。
    exampleFigure:
      about: 数轴上 -3 处是实心圆点，解集向右延伸
      draw:
        - numberline -5 1
        - segment (-3,0) (-3,0.6) (1.2,0.6) accent
        - dot (-3,0) accent
    examExample: |-
      已知不等式 $\frac{2x+1}{3}-\frac{3x-2}{2}\ge-2$。
      （1）解这个不等式；
      （2）若它的最大整数解是方程 $2x-a=3$ 的解，求 $a$。
      解：（1）去分母，得 $2(2x+1)-3(3x-2)\ge-12$。
      去括号，得 $4x+2-9x+6\ge-12$。
      移项、合并同类项，得 $-5x\ge-20$。
      两边除以 $-5$，不等号改变方向，得 $x\le4$。
      （2）解集中最大的整数是 $4$。
      代入方程，得 $2\times4-a=3$。
      解得 $a=5$。
    formulas: [inequality-negative-multiple]

  - id: modelling-with-inequalities
    section: '11.2'
    title: 列一元一次不等式解决实际问题
    english: Modelling with inequalities
    aliases: [不等式应用题, 至少至多, 最多打几折]
    definition: 根据问题中的不等关系列出不等式，求出解集，再从解集中选出符合实际意义的答案。
    keyPoints:
      - 从“至少”“不超过”“更合算”等词语中找不等关系，并判断是否包含相等。
      - 设未知数时只说“设买 $x$ 本”，不带“至少”“最多”，作答时再写上。
      - 答案要求整数时，必须在解集内取，不能四舍五入。
    example: |-
      用 $50$ 元买一支 $12$ 元的钢笔和一些 $4$ 元一本的本子，最多能买几本？
      设买 $x$ 本，则 $12+4x\le50$。
      解得 $x\le9.5$。
      $x$ 是整数，所以最多买 $9$ 本。
    examExample: |-
      商店购进 $100$ 件外套，每件进价 $120$ 元，标价 $180$ 元。
      （1）按标价出售，至少卖出多少件才能收回全部成本？
      （2）按标价卖出 $40$ 件后，余下的打折卖完。要使总利润不少于 $3840$ 元，最低可以打几折？
      解：总成本是 $120\times100=12000$（元）。
      （1）设卖出 $x$ 件，则 $180x\ge12000$。
      解得 $x\ge\frac{200}{3}$。
      $\because x$ 是整数，$\therefore x$ 最小是 $67$。
      答：至少卖出 $67$ 件。
      （2）设打 $y$ 折，则每件卖 $18y$ 元。
      $180\times40+60\times18y-12000\ge3840$。
      整理，得 $1080y\ge8640$。
      解得 $y\ge8$。
      答：最低可以打八折。

  - id: system-of-inequalities
    section: '11.3'
    title: 一元一次不等式组及其解集
    english: System of linear inequalities
    aliases: [解不等式组, 同大取大, 同小取小, 大小小大中间找, 大大小小找不到, 公共部分]
    definition: 把含有同一个未知数的几个一元一次不等式合起来，就组成一元一次不等式组。各不等式解集的公共部分，叫作这个不等式组的解集。
    keyPoints:
      - 先分别解每个不等式，再把解集画在同一条数轴上，找重叠的部分。
      - 同大取大，同小取小：都是“大于”，取大于较大数的部分；都是“小于”，取小于较小数的部分。
      - 大小小大中间找：大于较小数且小于较大数，取两数之间的部分。大大小小找不到：大于较大数且小于较小数，无解。
      - 界点要单独检查：$x\ge2$ 与 $x\le2$ 的公共部分是 $x=2$，$x>2$ 与 $x\le2$ 却没有公共部分。
      - 不等式组不能像方程组那样，把两个式子相加减来求解。
    example: |-
      解不等式组 $\begin{cases}2x+3>1\\x-2\le0\end{cases}$
      由第一个不等式得 $x>-1$，由第二个得 $x\le2$。
      如图，公共部分是 $-1<x\le2$。
    exampleFigure:
      about: 数轴上从空心的 -1 向右、从实心的 2 向左的两个解集，中间部分重叠
      draw:
        - polygon (-1,0) (2,0) (2,0.5) (-1,0.5) shaded thin
        - numberline -3 4
        - segment (-1,0) (-1,0.9) (4.2,0.9) accent
        - segment (2,0) (2,0.5) (-3.2,0.5) accent
        - dot (-1,0) hollow accent
        - dot (2,0) accent
    examExample: |-
      已知不等式组 $\begin{cases}3(x-1)<5x+1\\\frac{x+1}{2}\ge2x-4\end{cases}$
      （1）求它的解集，并在数轴上表示；
      （2）求它的所有整数解的和。
      解：（1）由 $3(x-1)<5x+1$，
      得 $-2x<4$，即 $x>-2$。
      由 $\frac{x+1}{2}\ge2x-4$，
      得 $x+1\ge4x-8$，即 $x\le3$。
      $\therefore$ 不等式组的解集是 $-2<x\le3$，如图。
      （2）整数解是 $-1$，$0$，$1$，$2$，$3$。
      它们的和是 $-1+0+1+2+3=5$。
    examFigure:
      about: 数轴上从空心的 -2 向右、从实心的 3 向左的两个解集，中间部分重叠
      draw:
        - polygon (-2,0) (3,0) (3,0.5) (-2,0.5) shaded thin
        - numberline -3 4
        - segment (-2,0) (-2,0.9) (4.2,0.9) accent
        - segment (3,0) (3,0.5) (-3.2,0.5) accent
        - dot (-2,0) hollow accent
        - dot (3,0) accent
    formulas: [inequality-system-solution-rules]

  - id: integer-solutions-of-inequalities
    section: '11.3'
    title: 不等式（组）的整数解
    english: Integer solutions of inequalities
    aliases: [特殊解, 非负整数解, 最大整数解, 方案有几种]
    definition: 不等式（组）的解集中的整数，叫作它的整数解。
    keyPoints:
      - 先求出完整的解集，再借助数轴从左到右列出其中的整数。
      - 实际问题中未知数表示件数、辆数时，每个符合题意的整数解就对应一种方案。
      - 界点是整数时看有没有等号；“非负整数解”包括 $0$，“正整数解”不包括。
    example: |-
      求 $-3\le2x-1<4$ 的整数解。
      各部分都加 $1$，得 $-2\le2x<5$。
      各部分都除以 $2$，得 $-1\le x<2.5$。
      整数解是 $-1$，$0$，$1$，$2$。

  - id: inequalities-with-parameters
    section: '11.3'
    title: 由解集的情况确定字母的范围
    english: Inequalities with a parameter
    aliases: [含参不等式组, 有解无解, 整数解个数, 端点取舍]
    definition: 不等式（组）含有其他字母时，先把它当作已知数求出解集，再根据有解、无解或整数解的个数，确定它在数轴上的位置。
    keyPoints:
      - 先在数轴上画出确定的界点，再移动含字母的界点，找到大致的范围。
      - 范围的两端能不能取到，要把端点值分别代回不等式组检验。
      - 原不等式带不带等号，与字母的范围带不带等号没有固定的对应，不能照抄。
    example: |-
      不等式组 $\begin{cases}x>0\\x<a\end{cases}$ 恰有两个整数解，求 $a$ 的范围。
      整数解只能是 $1$ 和 $2$，所以 $a$ 在 $2$ 与 $3$ 之间。
      $a=2$ 时只有一个整数解，不行；$a=3$ 时恰有两个，可以。
      所以 $2<a\le3$。
    formulas: [inequality-system-solution-rules]

  - id: inequality-systems-with-a-parameter
    section: 专题
    title: 专题：含参数的不等式（组）
    english: Inequality systems with a parameter
    aliases: [含参, 含参不等式, 恰有几个整数解, 不等式组有解无解, 端点检验]
    definition: 参数使解集的一个界点可以在数轴上移动。先确定这个界点落在哪两个数之间，再单独检验两端，最后解出参数的范围。
    figure:
      about: 解集的右端固定在 4，左端是空心的，落在 1 与 2 之间时，解集恰好包含 2、3、4 三个整数
      draw:
        - polygon (1.4,0) (4,0) (4,0.5) (1.4,0.5) shaded thin
        - numberline 0 5
        - segment (1.4,0) (1.4,0.8) (5.2,0.8) accent
        - segment (4,0) (4,0.5) (-0.2,0.5) accent
        - dot (2,0) (3,0) (4,0)
        - dot (1.4,0) hollow accent
        - label (1.4,1.3) "\frac{a-1}{2}"
    keyPoints:
      - 识别：不等式（组）中另有字母，已知解集、有解、无解或整数解的个数，求这个字母。
      - 道理：界点移动时，只有越过另一个界点或某个整数，解的情况才会改变，所以只需盯住这几个位置。
      - 步骤：解出各不等式；画数轴，写出应包含的整数；定界点的范围；检验两端；解关于参数的不等式。
      - 如图，左界点是空心的：它落在 $1$ 上，$1$ 仍不是解，可以；落在 $2$ 上，$2$ 就不是解了，不行。
      - 易错：把界点的范围直接当成参数的范围；照抄原不等式的等号。未知数的系数含参数时，还要先判断它的正负。
    example: |-
      已知关于 $x$ 的不等式组 $\begin{cases}3x-2\le x+6\\2x+1>a\end{cases}$
      （1）若解集是 $-1<x\le4$，求 $a$；
      （2）若它无解，求 $a$ 的取值范围；
      （3）若它恰有 $3$ 个整数解，求 $a$ 的取值范围。
      解：由 $3x-2\le x+6$，得 $x\le4$。
      由 $2x+1>a$，得 $x>\frac{a-1}{2}$。
      （1）由题意，$\frac{a-1}{2}=-1$，解得 $a=-1$。
      （2）两个解集没有公共部分。界点都是 $4$ 时，也没有公共部分。
      $\therefore\frac{a-1}{2}\ge4$，解得 $a\ge9$。
      （3）三个整数解只能是 $2$，$3$，$4$。
      左界点可以是 $1$，不能是 $2$，
      $\therefore1\le\frac{a-1}{2}<2$。
      解得 $3\le a<5$。
    formulas: [inequality-system-solution-rules]

  - id: choosing-a-plan
    section: 专题
    title: 专题：选择方案
    english: Choosing the best plan
    aliases: [方案选择, 方案设计, 最省钱的方案, 购买方案, 租车方案]
    definition: 用方程（组）求出单价等基本的量，用不等式（组）圈出数量的范围，范围内的每个整数就是一种方案，再比较各方案的费用。
    figure:
      about: 数轴上从 12 到 14 的一段，其中的三个整数各对应一种方案
      draw:
        - polygon (12,0) (14,0) (14,0.4) (12,0.4) shaded thin
        - numberline 10 16
        - segment (12,0) (12,0.8) (16.2,0.8) accent
        - segment (14,0) (14,0.4) (9.8,0.4) accent
        - dot (12,0) (13,0) (14,0) accent
        - label (15,1.2) "\text{数量要求}"
        - label (10.8,0.8) "\text{经费限制}"
    keyPoints:
      - 识别：两种物品（或车辆）搭配，有“不超过”“不少于”等限制，问有几种方案、哪种最省。
      - 道理：总数一定时，一种的数量定了，整个方案就定了。如图，每个限制截去数轴的一侧，只剩下有限个整数。
      - 方案少，就逐个算出费用；方案多，就把费用写成一个式子，看数量每增加 $1$，费用是增还是减，再取范围的一端。
      - 比较两家商店的优惠时，分别列出费用，按“大于、等于、小于”三种情况回答。
      - 易错：漏掉一个限制，或把非整数的界点四舍五入。作答时，每种方案要把两种物品的数量都写出来。
    example: |-
      学校买 $2$ 个篮球和 $3$ 个足球要 $340$ 元，买 $4$ 个篮球和 $1$ 个足球要 $380$ 元。
      （1）求两种球的单价；
      （2）现要买两种球共 $30$ 个，经费不超过 $2080$ 元，且篮球不少于足球的 $\frac{2}{3}$。有哪几种方案？哪种最省钱？
      解：（1）设篮球每个 $x$ 元，足球每个 $y$ 元，则
      $\begin{cases}2x+3y=340\\4x+y=380\end{cases}$
      解得 $\begin{cases}x=80\\y=60\end{cases}$
      答：篮球每个 $80$ 元，足球每个 $60$ 元。
      （2）设买篮球 $m$ 个，则
      $\begin{cases}80m+60(30-m)\le2080\\m\ge\frac{2}{3}(30-m)\end{cases}$
      解得 $12\le m\le14$。
      $\because m$ 是整数，$\therefore$ 有三种方案：
      篮球 $12$ 个，足球 $18$ 个，$80\times12+60\times18=2040$（元）；
      篮球 $13$ 个，足球 $17$ 个，$80\times13+60\times17=2060$（元）；
      篮球 $14$ 个，足球 $16$ 个，$80\times14+60\times16=2080$（元）。
      答：买 $12$ 个篮球、$18$ 个足球最省钱。

formulas:
  - id: inequality-addition-property
    category: algebra
    name: 不等式的性质 1
    english: Addition property of inequalities
    aliases: [不等式两边同加同减]
    statement: 不等式两边加（或减）同一个数（或式子），不等号的方向不变。
    latex: a>b\Rightarrow\begin{cases}a+c>b+c\\a-c>b-c\end{cases}
    conditions: $c$ 可以是正数、负数或 $0$。
    variables:
      a, b: 不等式的两边
      c: 两边同加或同减的数或式子
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-20, 20)' }
      where: a > b

  - id: inequality-positive-multiple
    category: algebra
    name: 不等式的性质 2
    english: Multiplying an inequality by a positive number
    aliases: [不等式两边乘正数]
    statement: 不等式两边乘（或除以）同一个正数，不等号的方向不变。
    latex: a>b\Rightarrow ac>bc,\quad\frac{a}{c}>\frac{b}{c}
    conditions: $c>0$。
    variables:
      a, b: 不等式的两边
      c: 两边同乘或同除以的正数
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(0.1, 9)' }
      where: a > b

  - id: inequality-negative-multiple
    category: algebra
    name: 不等式的性质 3
    english: Multiplying an inequality by a negative number
    aliases: [不等式两边乘负数, 不等号变向]
    statement: 不等式两边乘（或除以）同一个负数，不等号的方向改变。
    latex: a>b\Rightarrow ac<bc,\quad\frac{a}{c}<\frac{b}{c}
    conditions: $c<0$。
    variables:
      a, b: 不等式的两边
      c: 两边同乘或同除以的负数
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, -0.1)' }
      where: a > b

  - id: inequality-transitivity
    category: algebra
    name: 不等关系的传递性
    english: Transitivity of inequalities
    aliases: [不等式传递性]
    statement: 第一个数大于第二个数，第二个数大于第三个数，那么第一个数大于第三个数。
    latex: a>b,\ b>c\Rightarrow a>c
    conditions: 两个不等号的方向相同，并且由同一个数 $b$ 衔接。
    variables:
      a, b, c: 实数
    check:
      let: { a: 'real(-9, 9)', b: 'a - real(0.1, 9)', c: 'b - real(0.1, 9)' }

  - id: difference-comparison-rule
    category: algebra
    name: 求差法比较大小
    english: Comparison by difference
    aliases: [作差法]
    statement: 差是正数，被减数较大；差是 $0$，两数相等；差是负数，被减数较小。
    latex: \begin{gathered}a-b>0\Leftrightarrow a>b\\a-b=0\Leftrightarrow a=b\\a-b<0\Leftrightarrow a<b\end{gathered}
    conditions: 对任意实数都成立，不要求它们是正数。
    variables:
      a, b: 要比较的两个数或式子
    check:
      let: { a: 'int(-3, 3)', b: 'int(-3, 3)' }

  - id: inequality-system-solution-rules
    category: algebra
    name: 一元一次不等式组的解集
    english: Solution sets of two inequalities
    aliases: [不等式组口诀, 同大取大, 同小取小, 大小小大中间找, 大大小小找不到]
    statement: 同大取大，同小取小，大小小大中间找。剩下的一种情形是 $x<a$ 且 $x>b$，它无解，即“大大小小找不到”。
    latex: \begin{gathered}x>a\text{ 且 }x>b\Leftrightarrow x>b\\x<a\text{ 且 }x<b\Leftrightarrow x<a\\x>a\text{ 且 }x<b\Leftrightarrow a<x<b\end{gathered}
    conditions: $a<b$。不等式带等号时，界点是否属于解集要单独检验。
    variables:
      a: 较小的界点
      b: 较大的界点
    check:
      let: { a: 'int(-4, 1)', b: 'a + int(1, 4)', x: 'int(-6, 6)' }
