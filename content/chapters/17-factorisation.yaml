id: factorisation
number: 17
grade: 8
term: 1
title: 因式分解
english: Factorisation
sections:
  '17.1': 用提公因式法分解因式
  '17.2': 用公式法分解因式
  专题: 方法与模型
points:
  - id: factorisation-concept
    section: '17.1'
    title: 因式分解的概念
    english: What factorisation is
    aliases: [分解因式, 因式, factoring, factorization, factorise, factorize]
    definition: 把一个多项式化成几个整式的乘积的形式，叫作这个多项式的因式分解，也叫作把这个多项式分解因式。
    keyPoints:
      - 因式分解与整式乘法是方向相反的变形：一个把和化成积，一个把积化成和。
      - 分解前后的式子相等，把结果乘开就能检验。
      - 结果必须整体是乘积。$x^2+2x+3=x(x+2)+3$ 的右边仍是和，不是因式分解。
      - 每个因式都必须是整式，分母中不能出现字母。
    example: |-
      已知 $x^2+mx-10$ 可以分解为 $(x+5)(x-2)$，求 $m$。
      把结果乘开，$(x+5)(x-2)=x^2+3x-10$。
      比较一次项系数，得 $m=3$。
  - id: common-factor
    section: '17.1'
    title: 公因式
    english: Common factors
    aliases: [找公因式]
    definition: 多项式的各项都含有的因式，叫作这个多项式各项的公因式。
    keyPoints:
      - 系数都是整数时，公因式的系数取各项系数的绝对值的最大公因数。
      - 字母取各项都含有的，指数取这个字母在各项中最小的。
      - 公因式也可以是多项式，如 $a(x+y)-b(x+y)$ 中的 $x+y$。
      - 只在一部分项中出现的字母，不能放进公因式。
    example: |-
      找出 $12x^3y^2-18x^2y^3z$ 各项的公因式。
      $12$ 与 $18$ 的最大公因数是 $6$；共有的字母是 $x$，$y$，最小指数都是 $2$。
      公因式是 $6x^2y^2$。
    formulas: [common-factor-rule]
  - id: taking-out-a-common-factor
    section: '17.1'
    title: 提公因式法
    english: Taking out a common factor
    aliases: [提取公因式, 提公因数]
    definition: 把多项式各项的公因式提到括号外，将多项式写成公因式与另一个因式的乘积，这种分解因式的方法叫作提公因式法。
    keyPoints:
      - 括号里的因式，就是原多项式除以公因式所得的商。
      - 首项系数是负数时，通常连负号一起提出，括号内各项都要变号。
      - 遇到 $a-b$ 与 $b-a$，先用 $b-a=-(a-b)$ 化成相同的因式；它们的偶次幂相等，不用变号。
      - 某一项被整个提出后，括号里要留下 $1$ 或 $-1$，项数不能减少。
    example: |-
      分解因式：$4a(x-y)-2(y-x)$。
      原式 $=4a(x-y)+2(x-y)$
      $=2(x-y)(2a+1)$。
    formulas: [common-factor-rule]
  - id: factoring-a-difference-of-squares
    section: '17.2'
    title: 用平方差公式分解因式
    english: Factoring a difference of squares
    aliases: [公式法因式分解, 平方差分解]
    definition: 两个数的平方差，等于这两个数的和与这两个数的差的积。像这样把乘法公式反过来，用它分解因式的方法叫作公式法。
    keyPoints:
      - 适用的式子可以看成两项，两项符号相反，去掉符号后都能写成平方。
      - 先写成 $a^2-b^2$ 的样子，认清 $a$，$b$ 各是什么；它们也可以是多项式。
      - 可以简化计算：$51^2-49^2=100\times2=200$。
      - 系数也要写进平方里，$4x^2$ 是 $(2x)^2$；$x^2+y^2$ 不能用这个公式分解。
    example: |-
      分解因式：$9x^2-(x+1)^2$。
      原式 $=[3x+(x+1)][3x-(x+1)]$
      $=(4x+1)(2x-1)$。
    examExample: |-
      设 $n$ 是整数。
      （1）求证：$(2n+3)^2-(2n-1)^2$ 能被 $8$ 整除；
      （2）它能被 $16$ 整除吗？说明理由。
      解：（1）$(2n+3)^2-(2n-1)^2$
      $=(2n+3+2n-1)(2n+3-2n+1)$
      $=4(4n+2)$
      $=8(2n+1)$。
      $\because n$ 是整数，$\therefore2n+1$ 是整数。
      $\therefore$ 这个式子能被 $8$ 整除。
      （2）不能。它除以 $16$，商是 $\frac{2n+1}{2}$。
      $\because2n+1$ 是奇数，$\therefore$ 商不是整数。
    formulas: [factored-difference-of-squares]
  - id: factoring-a-perfect-square
    section: '17.2'
    title: 用完全平方公式分解因式
    english: Factoring a perfect square
    aliases: [完全平方式, 公式法因式分解]
    definition: 形如 $a^2+2ab+b^2$ 或 $a^2-2ab+b^2$ 的式子叫作完全平方式，它们分别可以分解为 $(a+b)^2$ 和 $(a-b)^2$。
    keyPoints:
      - 先找两个平方项确定 $a$，$b$，再核对第三项是不是 $2ab$ 或 $-2ab$。
      - 两个平方项都带负号时，先提出负号。
      - 已知一个式子是完全平方式，求中间项的系数时，有正、负两种可能。
      - 首尾是平方还不够：$x^2+2x+4$ 的中间项不是 $\pm4x$，它不是完全平方式。
    example: |-
      分解因式：$4x^2-20xy+25y^2$。
      原式 $=(2x)^2-2\cdot2x\cdot5y+(5y)^2$
      $=(2x-5y)^2$。
    formulas: [factored-perfect-square]
  - id: factoring-completely
    section: '17.2'
    title: 因式分解的一般步骤
    english: Factoring completely
    aliases: [一提二套三查, 分解彻底, 综合运用分解因式]
    definition: 分解因式时，先提公因式，再考虑用公式，一直进行到每个多项式因式都不能再分解为止。
    keyPoints:
      - 提完公因式后看项数：两项试平方差公式，三项试完全平方公式。
      - 重复出现的多项式看成一个整体；看不出结构时，可以先展开、合并再分解。
      - 结果中单项式写在前面，相同的因式写成幂。没有特别说明时，在有理数范围内分解。
      - 用过一次公式后，要逐个检查新的因式是否还能分解。
    example: |-
      分解因式：$2x^5-32x$。
      原式 $=2x(x^4-16)$
      $=2x(x^2+4)(x^2-4)$
      $=2x(x^2+4)(x+2)(x-2)$。
    examExample: |-
      分解因式：
      （1）$-3a^3+12a^2b-12ab^2$；
      （2）$x^2(m-n)+25(n-m)$；
      （3）$(x^2+9)^2-36x^2$。
      解：（1）原式 $=-3a(a^2-4ab+4b^2)$
      $=-3a(a-2b)^2$。
      （2）原式 $=x^2(m-n)-25(m-n)$
      $=(m-n)(x^2-25)$
      $=(m-n)(x+5)(x-5)$。
      （3）原式 $=(x^2+9+6x)(x^2+9-6x)$
      $=(x+3)^2(x-3)^2$。
    formulas: [common-factor-rule, factored-difference-of-squares, factored-perfect-square]
  - id: cross-multiplication-factoring
    section: '17.2'
    title: 十字相乘法
    english: Factoring by the cross method
    aliases: [十字交叉法, 拆两头凑中间, 二次三项式的因式分解]
    tag: extension
    definition: 把二次三项式的二次项和常数项各拆成两个因式，使交叉相乘的积之和等于一次项，从而分解因式，这种方法叫作十字相乘法。
    keyPoints:
      - 二次项系数是 $1$ 时，只需找两个数 $p$，$q$，使积等于常数项、和等于一次项系数，结果是 $(x+p)(x+q)$。
      - 常数项为正，$p$，$q$ 都与一次项系数同号；常数项为负，$p$，$q$ 异号，绝对值大的与一次项系数同号。
      - 二次项系数不是 $1$ 时，两头都要拆，逐一试验。
      - 检验时交叉相乘，写因式时要横着写。不是每个二次三项式都能这样分解。
    exampleFigure:
      about: 左列是 x 和 2x，右列是负 3 和 1，交叉相乘得到负 6x 和 x
      points: { _A: [0.3, 1], _B: [2.7, 0.05], _C: [0.3, 0.05], _D: [2.7, 1] }
      draw:
        - segment _A _B accent
        - segment _C _D accent
        - label (0,1.05) "x"
        - label (0,0) "2x"
        - label (3,1.05) "-3"
        - label (3,0) "1"
        - label (1.5,-0.35) "x-6x=-5x"
    example: |-
      分解因式：$2x^2-5x-3$。
      如图，把 $2x^2$ 拆成 $x$ 与 $2x$，把 $-3$ 拆成 $-3$ 与 $1$。
      交叉相乘再相加得 $-5x$，正好是一次项。
      所以原式 $=(x-3)(2x+1)$。
    formulas: [cross-method-rule]
  - id: factoring-by-grouping
    section: 专题
    title: 专题：分组分解法
    english: Factoring by grouping
    aliases: [分组分解, 二二分组, 三一分组, 四项式的因式分解]
    tag: extension
    definition: 多项式的各项没有公因式，也不能直接用公式时，先把它分成几组分别分解，使组与组之间又能提公因式或用公式，这种方法叫作分组分解法。
    figure:
      about: 面积为 am、an、bm、bn 的四个小长方形，先拼成上下两条，再拼成一个大长方形
      draw:
        - polygon (0,1.5) (6,1.5) (6,3.8) (0,3.8) shaded
        - polygon (0,0) (6,0) (6,3.8) (0,3.8)
        - segment (3.7,0) (3.7,3.8) dashed
        - label (1.85,2.65) "am"
        - label (4.85,2.65) "an"
        - label (1.85,0.75) "bm"
        - label (4.85,0.75) "bn"
        - label (1.85,4.2) "m"
        - label (4.85,4.2) "n"
        - label (-0.4,2.65) "a"
        - label (-0.4,0.75) "b"
    keyPoints:
      - 识别：多项式有四项或更多，整体提不出公因式。
      - 道理：如图，四块先拼成一样长的两条，再拼成一块，就是 $a(m+n)+b(m+n)=(a+b)(m+n)$。
      - “二二分组”：两组各自分解后，出现相同的因式。“三一分组”：三项组成完全平方式，再与剩下的一项用平方差公式。
      - 分组的目的是下一步还能分解；做不下去，就换一种分法。
      - 易错：括号前添负号时忘记变号；各组分解完就停笔，而这时整个式子还是和，不是积。
    example: |-
      （1）分解因式：$x^2-y^2-3x+3y$；
      （2）分解因式：$a^2-9+4b^2-4ab$；
      （3）三角形的三边长 $a$，$b$，$c$ 满足 $a^2-b^2+ac-bc=0$，判断它的形状。
      解：（1）原式 $=(x^2-y^2)-(3x-3y)$
      $=(x+y)(x-y)-3(x-y)$
      $=(x-y)(x+y-3)$。
      （2）原式 $=(a^2-4ab+4b^2)-9$
      $=(a-2b)^2-3^2$
      $=(a-2b+3)(a-2b-3)$。
      （3）由已知，$(a+b)(a-b)+c(a-b)=0$，
      即 $(a-b)(a+b+c)=0$。
      $\because a+b+c>0$，$\therefore a=b$。
      $\therefore$ 它是等腰三角形。
    formulas: [common-factor-rule, factored-difference-of-squares, factored-perfect-square]
formulas:
  - id: common-factor-rule
    category: algebra
    name: 提公因式
    english: Common factor rule
    aliases: [提取公因式, 因式分解]
    statement: 各项的公因式可以提到括号外，括号内是各项除以公因式所得的商的和。
    latex: pa+pb+pc=p(a+b+c)
    conditions: 每一项都含有因式 $p$；$p$ 可以是单项式，也可以是多项式。
    variables: { p: 公因式, 'a,b,c': 各项提出公因式后剩下的因式 }
    check:
      let: { p: 'real(-9, 9)', a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: factored-difference-of-squares
    category: algebra
    name: 因式分解的平方差公式
    english: Factored difference of squares
    aliases: [公式法分解因式, 因式分解公式, a2-b2]
    statement: 两个数的平方差，等于这两个数的和与差的积。
    latex: a^2-b^2=(a+b)(a-b)
    conditions: 多项式能写成两个整式的平方的差。
    variables: { a: 被减的平方项的底数, b: 减去的平方项的底数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: factored-perfect-square
    category: algebra
    name: 因式分解的完全平方公式
    english: Factored perfect square
    aliases: [完全平方式, 公式法分解因式, 因式分解公式]
    statement: 两个数的平方和加上（或减去）它们乘积的 $2$ 倍，等于这两个数的和（或差）的平方。
    latex: \begin{gathered}a^2+2ab+b^2=(a+b)^2\\a^2-2ab+b^2=(a-b)^2\end{gathered}
    conditions: 有两项是平方且都带正号，第三项恰好是两个底数乘积的 $2$ 倍或它的相反数。
    variables: { 'a,b': 两个平方项的底数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: cross-method-rule
    category: algebra
    name: 十字相乘公式
    english: The cross method
    aliases: [十字相乘法, 十字交叉法]
    tag: extension
    statement: 常数项是两个数的积、一次项系数是这两个数的和时，二次三项式可以分解成两个一次因式。
    latex: x^2+(p+q)x+pq=(x+p)(x+q)
    conditions: 二次项系数是 $1$。这是拓展内容。
    variables: { x: 多项式中的字母, 'p,q': 积为常数项、和为一次项系数的两个数 }
    check:
      let: { x: 'real(-9, 9)', p: 'int(-9, 9)', q: 'int(-9, 9)' }
