id: multiplying-polynomials
number: 16
grade: 8
term: 1
title: 整式的乘法
english: Multiplying polynomials
sections:
  '16.1': 幂的运算
  '16.2': 整式的乘法
  '16.3': 乘法公式
  专题: 方法与模型
points:
  - id: multiplying-powers-with-same-base
    section: '16.1'
    title: 同底数幂的乘法
    english: Multiplying powers with the same base
    aliases: [同底数幂相乘, 指数相加, 底数不变指数相加, 幂运算]
    definition: 同底数幂相乘，底数不变，指数相加，即 $a^m\cdot a^n=a^{m+n}$（$m$，$n$ 都是正整数）。
    keyPoints:
      - $m$ 个 $a$ 相乘，再接着乘 $n$ 个 $a$，一共有 $(m+n)$ 个 $a$ 相乘，所以指数相加。
      - 底数可以是数、单项式或多项式；三个或更多的同底数幂相乘也适用。
      - 底数互为相反数时，先化成同底：$(b-a)^2=(a-b)^2$，$(b-a)^3=-(a-b)^3$。
      - 单独一个 $a$ 的指数是 $1$，不能漏加。
      - 分清乘与加：$a^3\cdot a^3=a^6$，而 $a^3+a^3=2a^3$。
    example: |-
      计算 $x\cdot(-x)^2\cdot x^4$。
      因为 $(-x)^2=x^2$，所以原式 $=x\cdot x^2\cdot x^4$
      $=x^{1+2+4}=x^7$。
    formulas: [product-of-powers]
  - id: raising-a-power-to-a-power
    section: '16.1'
    title: 幂的乘方
    english: Raising a power to a power
    aliases: [指数相乘, 底数不变指数相乘, 幂运算]
    definition: 幂的乘方，底数不变，指数相乘，即 $(a^m)^n=a^{mn}$（$m$，$n$ 都是正整数）。
    keyPoints:
      - $(a^m)^n$ 是 $n$ 个 $a^m$ 相乘，指数是 $n$ 个 $m$ 的和，也就是 $mn$。
      - 可以用它更换底数，如 $8^4=(2^3)^4=2^{12}$。
      - 看清负号被乘方几次：$(-a^3)^2=a^6$，$(-a^2)^3=-a^6$。
      - 不要与同底数幂的乘法混淆：$(a^2)^3=a^6$，而 $a^2\cdot a^3=a^5$。
    example: |-
      计算 $(x^3)^4\cdot x^2$。
      先算幂的乘方，$(x^3)^4=x^{12}$。
      再算同底数幂的乘法，$x^{12}\cdot x^2=x^{14}$。
    formulas: [power-of-a-power]
  - id: raising-a-product-to-a-power
    section: '16.1'
    title: 积的乘方
    english: Raising a product to a power
    aliases: [分别乘方, 幂运算]
    definition: 积的乘方，等于把积中每个因式分别乘方，再把所得的幂相乘，即 $(ab)^n=a^nb^n$（$n$ 是正整数）。
    keyPoints:
      - 依据是乘法交换律和结合律：把 $n$ 个 $a$ 放在一起，$n$ 个 $b$ 放在一起。
      - 因式有三个或更多时同样适用，如 $(abc)^n=a^nb^nc^n$。
      - 系数连同它的符号也是一个因式，也要乘方。
      - 和的乘方不能这样拆开，$(a+b)^2$ 一般不等于 $a^2+b^2$。
    example: |-
      计算 $(-2x^2y)^3$。
      原式 $=(-2)^3\cdot(x^2)^3\cdot y^3$
      $=-8x^6y^3$。
    examExample: |-
      下列运算正确的是（　　）
      A．$a^3+a^4=a^7$
      B．$a^3\cdot a^4=a^{12}$
      C．$(-a^3)^4=-a^{12}$
      D．$(-2a^2b)^3=-8a^6b^3$
      解：A．$a^3$ 与 $a^4$ 不是同类项，不能合并。
      B．同底数幂相乘，指数相加：$a^3\cdot a^4=a^7$。
      C．偶数个负号相乘得正：$(-a^3)^4=a^{12}$。
      D．每个因式分别乘方：$(-2)^3\cdot(a^2)^3\cdot b^3=-8a^6b^3$，正确。
      故选 D。
    formulas: [power-of-a-product]
  - id: using-power-laws-backwards
    section: '16.1'
    title: 幂的运算性质的逆用
    english: Using the laws of powers backwards
    aliases: [幂的大小比较, 逆用幂的运算]
    definition: 把幂的运算性质从右往左用，可以把一个幂拆成已知的幂，或把几个幂合成一个容易计算的幂。
    keyPoints:
      - 指数是和，拆成幂的乘积：$a^{m+n}=a^m\cdot a^n$；指数是积，拆成幂的乘方：$a^{mn}=(a^m)^n$。
      - 指数相同，先把底数相乘：$4^{10}\times0.25^{10}=(4\times0.25)^{10}=1$。
      - 比较大小时，化成同底数或同指数：$2^{30}=8^{10}$，$3^{20}=9^{10}$，所以 $2^{30}<3^{20}$。
      - 指数中的加号对应幂之间的乘号，不能把 $a^{m+n}$ 拆成 $a^m+a^n$。
    example: |-
      已知 $a^m=2$，$a^n=5$（$m$，$n$ 是正整数），求 $a^{3m+n}$。
      $a^{3m+n}=(a^m)^3\cdot a^n$
      $=2^3\times5=40$。
    formulas: [product-of-powers, power-of-a-power, power-of-a-product]
  - id: monomial-times-monomial
    section: '16.2'
    title: 单项式乘单项式
    english: Multiplying monomials
    aliases: [单项式与单项式相乘, 单乘单]
    definition: 两个单项式相乘，把系数与系数相乘、同底数幂与同底数幂相乘；只在一个单项式中出现的字母，连同指数照写在积里。
    keyPoints:
      - 按“符号、系数、字母”的顺序逐一确定，结果仍是单项式。
      - 式子中有乘方时，先算乘方，再相乘。
      - 系数是相乘，相同字母的指数是相加；只出现一次的字母不能丢。
    example: |-
      计算 $3a^2b\cdot(-4ab^3c)$。
      原式 $=[3\times(-4)]\cdot a^{2+1}b^{1+3}c$
      $=-12a^3b^4c$。
    formulas: [product-of-powers]
  - id: monomial-times-polynomial
    section: '16.2'
    title: 单项式乘多项式
    english: Multiplying a polynomial by a monomial
    aliases: [单项式与多项式相乘, 单乘多]
    definition: 单项式与多项式相乘，用单项式分别乘多项式的每一项，再把所得的积相加。
    keyPoints:
      - 依据是分配律，它把问题转化为几个单项式乘单项式。
      - 多项式的每一项都带着它前面的符号参加运算。
      - 积的项数与原多项式的项数相同，可以用来检查是否漏乘了常数项。
    example: |-
      计算 $-2x(3x^2-x+1)$。
      三个积依次是 $-6x^3$，$2x^2$，$-2x$。
      所以原式 $=-6x^3+2x^2-2x$。
    formulas: [monomial-polynomial-product]
  - id: polynomial-times-polynomial
    section: '16.2'
    title: 多项式乘多项式
    english: Multiplying two polynomials
    aliases: [多项式与多项式相乘, 多乘多, 展开, 不含某一项, 整式乘法]
    definition: 两个多项式相乘，用其中一个的每一项分别乘另一个的每一项，再把所得的积相加。
    keyPoints:
      - 把一个多项式看成整体，连用两次分配律，就得到这个法则。
      - 合并同类项之前，积的项数等于两个多项式项数的乘积。
      - 展开式“不含某一项”，是指合并同类项后这一项的系数为 $0$。
      - 乘积前面是减号时，把展开的结果先放在括号里，再去括号。
    example: |-
      计算 $(2x-1)(x+3)$。
      原式 $=2x^2+6x-x-3$
      $=2x^2+5x-3$。
    examExample: |-
      $(x^2+mx-3)(2x+n)$ 的展开式中不含 $x^2$ 项，常数项是 $-12$。
      （1）求 $m$，$n$；
      （2）求展开式中 $x$ 的系数。
      解：（1）$(x^2+mx-3)(2x+n)$
      $=2x^3+nx^2+2mx^2+mnx-6x-3n$
      $=2x^3+(2m+n)x^2+(mn-6)x-3n$。
      由题意，得 $\begin{cases}2m+n=0\\-3n=-12\end{cases}$
      解得 $\begin{cases}m=-2\\n=4\end{cases}$
      （2）$x$ 的系数是 $mn-6=-8-6=-14$。
    formulas: [polynomial-product, product-of-linear-binomials]
  - id: dividing-powers-with-same-base
    section: '16.2'
    title: 同底数幂的除法
    english: Dividing powers with the same base
    aliases: [同底数幂相除, 指数相减, 底数不变指数相减]
    definition: 同底数幂相除，底数不变，指数相减，即 $a^m\div a^n=a^{m-n}$（$a\ne0$，$m$，$n$ 都是正整数，$m>n$）。
    keyPoints:
      - 除法是乘法的逆运算：因为 $a^{m-n}\cdot a^n=a^m$，所以商是 $a^{m-n}$。
      - 除数不能为 $0$，所以底数不能为 $0$。
      - 逆用可以求值：已知 $a^m$ 和 $a^n$，则 $a^{m-n}=a^m\div a^n$。
      - 指数是相减，不是相除：$a^8\div a^2=a^6$。
    example: |-
      计算 $(-xy)^5\div(-xy)^2$。
      把 $-xy$ 看作底数，原式 $=(-xy)^{5-2}$
      $=(-xy)^3=-x^3y^3$。
    formulas: [quotient-of-powers]
  - id: zero-exponent
    section: '16.2'
    title: 零指数幂
    english: The zero exponent
    aliases: [0次幂, 零次方, 0次方, 零次幂, 0的0次方]
    definition: 规定 $a^0=1$（$a\ne0$），即任何不等于 $0$ 的数的 $0$ 次幂都等于 $1$。
    keyPoints:
      - $a^m\div a^m$ 的商是 $1$，按指数相减又得 $a^0$，这样规定使两种算法一致。
      - 不论底数多复杂，只要它不是 $0$，它的 $0$ 次幂就是 $1$，如 $(\pi-3)^0=1$。
      - 底数为 $0$ 时没有意义：$(x-2)^0$ 有意义的条件是 $x\ne2$。
      - 看清底数：$(-5)^0=1$，而 $-5^0=-1$。
    example: |-
      计算 $(-3)^2-(\pi-4)^0$。
      因为 $\pi-4\ne0$，所以 $(\pi-4)^0=1$。
      原式 $=9-1=8$。
    formulas: [zero-power]
  - id: dividing-by-a-monomial
    section: '16.2'
    title: 整式的除法
    english: Dividing by a monomial
    aliases: [单项式除以单项式, 多项式除以单项式]
    definition: 单项式除以单项式，把系数、同底数幂分别相除，只在被除式中出现的字母连同指数照写在商里。多项式除以单项式，把每一项分别除以这个单项式，再把所得的商相加。
    keyPoints:
      - 先定符号，再除系数，最后处理字母，如 $12a^3b^2c\div(-4ab^2)=-3a^2c$。
      - 多项式除以单项式，商的项数与被除式的项数相同。
      - 可以用“商乘除式等于被除式”来验算。
      - 某一项与除式相同时，这一项的商是 $1$，不是 $0$，不能漏写。
    example: |-
      计算 $(6x^3-9x^2+3x)\div(3x)$。
      三项分别除以 $3x$，得 $2x^2$，$-3x$，$1$。
      所以原式 $=2x^2-3x+1$。
    formulas: [polynomial-over-monomial, quotient-of-powers]
  - id: multiplying-sum-by-difference
    section: '16.3'
    title: 平方差公式
    english: The difference of two squares
    aliases: [乘法公式, 同方减反方]
    definition: 两个数的和乘这两个数的差，等于这两个数的平方差，即 $(a+b)(a-b)=a^2-b^2$。
    keyPoints:
      - 展开后 $-ab$ 与 $ab$ 互相抵消，只剩下两个平方项。
      - 两个因式中有一项相同、另一项互为相反数时才能用，结果是相同项的平方减去相反项的平方。
      - 可以简化计算：$103\times97=100^2-3^2=9991$。
      - $a$，$b$ 可以是式子，平方时要整体加括号，如 $(3x)^2=9x^2$。
    example: |-
      计算 $(-2x+y)(-2x-y)$。
      相同的项是 $-2x$，互为相反数的项是 $y$ 与 $-y$。
      原式 $=(-2x)^2-y^2=4x^2-y^2$。
    examExample: |-
      用乘法公式计算：
      （1）$499^2-497\times501$；
      （2）$(3a-2)(9a^2+4)(3a+2)$。
      解：（1）原式 $=499^2-(499-2)\times(499+2)$
      $=499^2-(499^2-4)$
      $=4$。
      （2）原式 $=(3a-2)(3a+2)(9a^2+4)$
      $=(9a^2-4)(9a^2+4)$
      $=81a^4-16$。
    formulas: [difference-of-squares]
  - id: squaring-a-binomial
    section: '16.3'
    title: 完全平方公式
    english: Squaring a binomial
    aliases: [乘法公式, 首平方尾平方, 积的二倍放中央, '(a+b)²', '(a-b)²', 首平方尾平方首尾两倍在中央]
    definition: 两个数的和（或差）的平方，等于它们的平方和加上（或减去）它们乘积的 $2$ 倍，即 $(a\pm b)^2=a^2\pm2ab+b^2$。
    figure:
      about: 边长为 a 加 b 的正方形被分成两个正方形和两个相同的长方形
      points: { _A: [0, 0], _B: [5, 0], _C: [5, 5], _D: [0, 5] }
      draw:
        - polygon (3.2,0) _B (5,3.2) (3.2,3.2) shaded
        - polygon (0,3.2) (3.2,3.2) (3.2,5) _D shaded
        - polygon _A _B _C _D
        - label (1.6,1.6) "a^2"
        - label (4.1,4.1) "b^2"
        - label (4.1,1.6) "ab"
        - label (1.6,4.1) "ab"
        - label (1.6,-0.4) "a"
        - label (4.1,-0.4) "b"
        - label (-0.4,1.6) "a"
        - label (-0.4,4.1) "b"
    keyPoints:
      - 如图，边长为 $a+b$ 的正方形由两个小正方形和两个面积为 $ab$ 的长方形拼成。
      - 口诀：首平方，尾平方，积的 $2$ 倍放中央。
      - 括号内两项同号，中间项取正号；两项异号，中间项取负号。如 $(-a-b)^2=(a+b)^2$。
      - 结果有三项，不要漏掉中间项，也不要漏掉中间项里的 $2$。
    example: |-
      计算 $(3x-2y)^2$。
      原式 $=(3x)^2-2\cdot3x\cdot2y+(2y)^2$
      $=9x^2-12xy+4y^2$。
    examExample: |-
      （1）化简：$[(2x+y)(2x-y)-(2x-3y)^2]\div(2y)$；
      （2）当 $x=\frac{1}{2}$，$y=-1$ 时，求这个式子的值。
      解：（1）原式 $=[4x^2-y^2-(4x^2-12xy+9y^2)]\div(2y)$
      $=(12xy-10y^2)\div(2y)$
      $=6x-5y$。
      （2）当 $x=\frac{1}{2}$，$y=-1$ 时，
      $6x-5y=3+5=8$。
    formulas: [square-of-a-sum, square-of-a-difference]
  - id: rearranging-perfect-squares
    section: '16.3'
    title: 完全平方公式的变形
    english: Rearranging the square of a binomial
    aliases: [知二求二, 平方和]
    definition: 完全平方公式把 $a+b$，$a-b$，$ab$，$a^2+b^2$ 联系在一起。把公式移项或把两个公式相加减，不求出 $a$，$b$ 也能整体求值。
    keyPoints:
      - 已知和与积，求平方和：$a^2+b^2=(a+b)^2-2ab$。
      - 已知差与积，求平方和：$a^2+b^2=(a-b)^2+2ab$。
      - 和的平方与差的平方相差 $4ab$，可以互相转化。
      - 由 $(a-b)^2$ 求 $a-b$ 要开平方；不知道 $a$，$b$ 谁大时，正负两个值都要考虑。
    example: |-
      已知 $a+b=7$，$ab=10$，求 $a^2+b^2$ 和 $a-b$。
      $a^2+b^2=7^2-2\times10=29$。
      $(a-b)^2=7^2-4\times10=9$，所以 $a-b=\pm3$。
    examExample: |-
      （1）已知 $a+b=6$，$a^2+b^2=20$，求 $ab$ 和 $(a-b)^2$；
      （2）已知 $(9-x)(x-4)=3$，求 $(9-x)^2+(x-4)^2$。
      解：（1）$\because(a+b)^2=a^2+b^2+2ab$，
      $\therefore36=20+2ab$，$ab=8$。
      $\therefore(a-b)^2=a^2+b^2-2ab$
      $=20-16=4$。
      （2）设 $m=9-x$，$n=x-4$，
      则 $m+n=5$，$mn=3$。
      $\therefore m^2+n^2=(m+n)^2-2mn$
      $=25-6=19$。
      即所求的值是 $19$。
    formulas: [sum-of-squares-from-sum-and-product, squared-difference-from-sum-and-product]
  - id: adding-brackets
    section: '16.3'
    title: 添括号
    english: Inserting brackets
    aliases: [添括号法则, 加括号]
    definition: 添括号时，括号前是正号，括进去的各项都不变号；括号前是负号，括进去的各项都要变号。
    keyPoints:
      - 添括号只改变式子的形式，不改变它的值，可以再去括号来检验。
      - 把三项中的两项括起来看成一个整体，就能使用乘法公式。
      - 凑平方差公式时，把两个因式中符号相同的项分为一组，符号相反的项分为另一组。
      - 括号前是负号时，括进去的每一项都变号，不能只变第一项。
    example: |-
      计算 $(x+y-2)(x-y+2)$。
      原式 $=[x+(y-2)][x-(y-2)]$
      $=x^2-(y-2)^2$
      $=x^2-y^2+4y-4$。
    formulas: [bracket-insertion-rule, square-of-a-trinomial]
  - id: substituting-and-lowering-degree
    section: 专题
    title: 专题：整体代入与降次
    english: Substituting a whole and lowering the degree
    aliases: [整体代入, 整体思想, 降次法, 条件求值, 设而不求]
    definition: 已知一个等式而字母的值不易求出时，把所求的式子化简，凑出已知的整体再代入；式子的次数较高，就用已知等式把高次项逐步换成低次项。
    figure:
      about: 已知 x 的平方等于 x 加 3，x 的立方先换成 x 的平方加 3x，再换成 4x 加 3
      draw:
        - label (0,0) "x^3"
        - arrow (0.7,0) (2.7,0) accent
        - label (4,0) "x^2+3x"
        - arrow (5.3,0) (7.3,0) accent
        - label (8.5,0) "4x+3"
        - label (4,1.3) "x^2\text{ 换成 }x+3"
        - label (0,-0.9) "\text{三次}"
        - label (4,-0.9) "\text{二次}"
        - label (8.5,-0.9) "\text{一次}"
    keyPoints:
      - 识别：条件是 $x^2-x-3=0$ 这样不易解或解不出唯一值的等式，要求的却是另一个式子的值。
      - 道理：相等的式子可以互相替换。把条件写成 $x^2-x=3$，用来整体代入；写成 $x^2=x+3$，用来降次。
      - 如图，从高次项中分出一个 $x^2$ 换掉，每换一次，次数就降低 $1$，直到含字母的项抵消。
      - 先化简再找倍数关系。化简后仍凑不出整体，多半是前面算错了。
      - 易错：移项得到整体的值时忘记变号；替换时不加括号，$x\cdot x^2$ 应换成 $x(x+3)$。
    example: |-
      已知 $x^2-x-3=0$，求下列各式的值：
      （1）$(2x-1)^2-(x+2)(x-2)+x$；
      （2）$x^3-4x+7$。
      解：（1）原式 $=4x^2-4x+1-(x^2-4)+x$
      $=3x^2-3x+5$
      $=3(x^2-x)+5$。
      $\because x^2-x=3$，
      $\therefore$ 原式 $=3\times3+5=14$。
      （2）$\because x^2=x+3$，
      $\therefore x^3=x(x+3)=x^2+3x$
      $=4x+3$。
      $\therefore$ 原式 $=4x+3-4x+7=10$。
formulas:
  - id: product-of-powers
    category: algebra
    name: 同底数幂的乘法法则
    english: Product of powers
    aliases: [同底数幂相乘, 幂的运算]
    statement: 同底数幂相乘，底数不变，指数相加。
    latex: a^m\cdot a^n=a^{m+n}
    conditions: $m$，$n$ 是正整数；$a\ne0$ 时，$m$，$n$ 可以是任意整数。
    variables: { a: 相同的底数, m: 第一个幂的指数, n: 第二个幂的指数 }
    check:
      let: { a: 'real(-3, 3)', m: 'int(-4, 6)', n: 'int(-4, 6)' }
      where: abs(a) > 0.3
  - id: power-of-a-power
    category: algebra
    name: 幂的乘方法则
    english: Power of a power
    aliases: [幂的运算]
    statement: 幂的乘方，底数不变，指数相乘。
    latex: (a^m)^n=a^{mn}
    conditions: $m$，$n$ 是正整数；$a\ne0$ 时，$m$，$n$ 可以是任意整数。
    variables: { a: 底数, m: 括号内的指数, n: 括号外的指数 }
    check:
      let: { a: 'real(-2, 2)', m: 'int(-3, 4)', n: 'int(-3, 4)' }
      where: abs(a) > 0.5
  - id: power-of-a-product
    category: algebra
    name: 积的乘方法则
    english: Power of a product
    aliases: [幂的运算]
    statement: 积的乘方，等于各因式分别乘方后的积。
    latex: (ab)^n=a^nb^n
    conditions: $n$ 是正整数；$ab\ne0$ 时，$n$ 可以是任意整数。
    variables: { a: 积的一个因式, b: 积的另一个因式, n: 指数 }
    check:
      let: { a: 'real(-3, 3)', b: 'real(-3, 3)', n: 'int(-3, 6)' }
      where: abs(a * b) > 0.2
  - id: quotient-of-powers
    category: algebra
    name: 同底数幂的除法法则
    english: Quotient of powers
    aliases: [同底数幂相除, 幂的运算]
    statement: 同底数幂相除，底数不变，指数相减。
    latex: a^m\div a^n=a^{m-n}
    conditions: $a\ne0$，$m$，$n$ 是正整数且 $m>n$；学过零指数幂和负整数指数幂后，$m$，$n$ 可以是任意整数。
    variables: { a: 相同的底数, m: 被除式的指数, n: 除式的指数 }
    check:
      let: { a: 'real(-3, 3)', m: 'int(-4, 7)', n: 'int(-4, 7)' }
      where: abs(a) > 0.3
  - id: zero-power
    category: algebra
    name: 零指数幂的值
    english: Zero power
    aliases: [0次幂, 零次方]
    statement: 任何不等于 $0$ 的数的 $0$ 次幂都等于 $1$。
    latex: a^0=1
    conditions: $a\ne0$。
    variables: { a: 底数，可以是数或式子 }
    check:
      let: { a: 'real(-50, 50)' }
      where: a !== 0
  - id: monomial-polynomial-product
    category: algebra
    name: 单项式乘多项式法则
    english: Monomial times polynomial
    aliases: [单乘多]
    statement: 用单项式乘多项式的每一项，再把所得的积相加。
    latex: p(a+b+c)=pa+pb+pc
    conditions: 多项式的每一项都包括它前面的符号；项数不限于三项。
    variables: { p: 单项式, 'a,b,c': 多项式的各项 }
    check:
      let: { p: 'real(-9, 9)', a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: polynomial-product
    category: algebra
    name: 多项式乘多项式法则
    english: Product of two polynomials
    aliases: [多乘多]
    statement: 用一个多项式的每一项乘另一个多项式的每一项，再把所得的积相加。
    latex: (a+b)(p+q)=ap+aq+bp+bq
    conditions: 每一项都包括它前面的符号；展开后有同类项要合并。
    variables: { 'a,b': 第一个多项式的两项, 'p,q': 第二个多项式的两项 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', p: 'real(-9, 9)', q: 'real(-9, 9)' }
  - id: product-of-linear-binomials
    category: algebra
    name: (x+p)(x+q) 型的乘法
    english: Product of two linear binomials
    aliases: [一次二项式相乘]
    statement: 积的一次项系数是两个常数的和，常数项是两个常数的积。
    latex: (x+p)(x+q)=x^2+(p+q)x+pq
    conditions: 两个因式含同一个字母，且这个字母的系数都是 $1$。
    variables: { x: 两个因式共有的字母, 'p,q': 两个因式的常数项，包括符号 }
    check:
      let: { x: 'real(-9, 9)', p: 'real(-9, 9)', q: 'real(-9, 9)' }
  - id: polynomial-over-monomial
    category: algebra
    name: 多项式除以单项式法则
    english: Polynomial divided by a monomial
    aliases: [整式的除法]
    statement: 把多项式的每一项分别除以这个单项式，再把所得的商相加。
    latex: (a+b)\div m=a\div m+b\div m
    conditions: $m\ne0$。只能拆开被除式，不能拆开除式。
    variables: { 'a,b': 被除式的各项, m: 作除式的单项式 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', m: 'nonzero(-9, 9)' }
  - id: difference-of-squares
    category: algebra
    name: 平方差公式
    english: Difference of two squares
    aliases: [乘法公式, a²-b², (a+b)(a-b), a2-b2]
    statement: 两个数的和与这两个数的差的积，等于这两个数的平方差。
    latex: (a+b)(a-b)=a^2-b^2
    conditions: 两个因式中一项相同，另一项互为相反数；$a$，$b$ 可以是任意数或整式。
    variables: { a: 两个因式中相同的项, b: 两个因式中符号相反的项 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: square-of-a-sum
    category: algebra
    name: 完全平方公式（和）
    english: Square of a sum
    aliases: [和的平方, 完全平方和公式, 乘法公式, (a+b)², '(a+b)2']
    statement: 两个数的和的平方，等于它们的平方和加上它们乘积的 $2$ 倍。
    latex: (a+b)^2=a^2+2ab+b^2
    conditions: $a$，$b$ 可以是任意数或整式。
    variables: { a: 第一个加数, b: 第二个加数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: square-of-a-difference
    category: algebra
    name: 完全平方公式（差）
    english: Square of a difference
    aliases: [差的平方, 完全平方差公式, 乘法公式, (a-b)², '(a-b)2']
    statement: 两个数的差的平方，等于它们的平方和减去它们乘积的 $2$ 倍。
    latex: (a-b)^2=a^2-2ab+b^2
    conditions: $a$，$b$ 可以是任意数或整式。
    variables: { a: 被减数, b: 减数 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: sum-of-squares-from-sum-and-product
    category: algebra
    name: 平方和的变形公式
    english: Sum of squares from a sum or difference
    aliases: [知二求二, 完全平方公式变形]
    statement: 两数的平方和，等于和的平方减去积的 $2$ 倍，也等于差的平方加上积的 $2$ 倍。
    latex: \begin{gathered}a^2+b^2=(a+b)^2-2ab\\a^2+b^2=(a-b)^2+2ab\end{gathered}
    conditions: 对任意实数 $a$，$b$ 都成立，常用于已知两数的和（或差）与积的情形。
    variables: { 'a,b': 任意两个数或整式 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: squared-difference-from-sum-and-product
    category: algebra
    name: 和的平方与差的平方的关系
    english: Squared difference from a sum and a product
    aliases: [知二求二, 完全平方公式变形]
    statement: 两数差的平方，等于两数和的平方减去积的 $4$ 倍。
    latex: (a-b)^2=(a+b)^2-4ab
    conditions: 对任意实数 $a$，$b$ 都成立；由此求 $a-b$ 时要考虑正负。
    variables: { 'a,b': 任意两个数或整式 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)' }
  - id: bracket-insertion-rule
    category: algebra
    name: 添括号法则
    english: Rule for inserting brackets
    aliases: [加括号]
    statement: 括号前是正号，括进去的各项不变号；括号前是负号，括进去的各项都变号。
    latex: \begin{gathered}a+b-c=a+(b-c)\\a-b+c=a-(b-c)\end{gathered}
    conditions: 对任意数或整式都成立。
    variables: { a: 留在括号外的项, 'b,c': 括到括号里的数或式子 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
  - id: square-of-a-trinomial
    category: algebra
    name: 三项和的平方
    english: Square of a trinomial
    aliases: [三项完全平方公式, (a+b+c)²]
    tag: extension
    statement: 三个数的和的平方，等于它们的平方和加上每两个数乘积的 $2$ 倍。
    latex: \begin{aligned}&(a+b+c)^2\\&=a^2+b^2+c^2+2ab+2bc+2ca\end{aligned}
    conditions: $a$，$b$，$c$ 可以是任意数或整式；把 $a+b$ 看成整体，用两次完全平方公式即得。
    variables: { 'a,b,c': 括号内的三项，包括符号 }
    check:
      let: { a: 'real(-9, 9)', b: 'real(-9, 9)', c: 'real(-9, 9)' }
