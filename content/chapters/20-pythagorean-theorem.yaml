id: pythagoras
number: 20
grade: 8
term: 2
title: 勾股定理
english: The Pythagorean theorem
sections:
  '20.1': 勾股定理及其应用
  '20.2': 勾股定理的逆定理及其应用
  专题: 方法与模型
points:
  - id: pythagorean-theorem
    section: '20.1'
    title: 勾股定理
    english: The Pythagorean theorem
    aliases: [毕达哥拉斯定理, 商高定理, 勾三股四弦五, a²+b²=c², Pythagoras, 两直角边的平方和]
    definition: 直角三角形两条直角边的平方和等于斜边的平方。设两条直角边长为 $a$，$b$，斜边长为 $c$，则 $a^2+b^2=c^2$。
    figure: &right-triangle
      about: 直角三角形 ABC，角 C 是直角，两条直角边为 a、b，斜边为 c
      points: { A: [0, 0], C: [4, 0], B: [4, 3] }
      draw: [polygon A B C, right A C B, length B C "a", length A C "b", length A B "c"]
    keyPoints:
      - 我国古代把较短的直角边称为勾，较长的直角边称为股，斜边称为弦，“勾三股四弦五”就是 $3^2+4^2=5^2$。
      - 知道任意两边就能求第三边：求斜边用平方和，求直角边用平方差，最后开平方。
      - 求斜边上的高，可以先求出三边，再用两种方法表示同一个三角形的面积。
      - 定理只适用于直角三角形。斜边是直角所对的边，不一定用字母 $c$ 表示。
      - 只给出两边而没有说明哪条是斜边时，较长的一条可能是直角边，也可能是斜边。
    example: |-
      直角三角形的斜边长为 $17$，一条直角边长为 $8$，求它的面积。
      另一条直角边长为 $\sqrt{17^2-8^2}=15$。
      面积为 $\frac{1}{2}\times8\times15=60$。
    examExample: |-
      如图，在 $\triangle ABC$ 中，$AB=17$，$AC=10$，$BC=21$，$AD\perp BC$ 于点 $D$。
      （1）求 $CD$ 的长；
      （2）求 $\triangle ABC$ 的面积。
      解：（1）设 $CD=x$，则 $BD=21-x$。
      在 $\text{Rt}\triangle ACD$ 和 $\text{Rt}\triangle ABD$ 中，由勾股定理，
      $AD^2=10^2-x^2$，$AD^2=17^2-(21-x)^2$。
      $\therefore10^2-x^2=17^2-(21-x)^2$。
      整理得 $42x=252$，解得 $x=6$。
      $\therefore CD=6$。
      （2）$AD=\sqrt{10^2-6^2}=8$。
      $\therefore S_{\triangle ABC}=\frac{1}{2}\times21\times8=84$。
    examFigure:
      about: 三角形 ABC 中，AB 为 17，AC 为 10，AD 是 BC 边上的高
      points: { B: [0, 0], C: [21, 0], A: 'apex(B, C, 17, 10)', D: 'foot(A, B, C)' }
      draw: [polygon A B C, segment A D accent, right A D C, length A B "17", length A C "10"]
    formulas: [pythagorean-formula, pythagorean-side-lengths, altitude-to-hypotenuse]
  - id: proving-pythagoras-by-area
    section: '20.1'
    title: 勾股定理的证明与赵爽弦图
    english: Proving the theorem by areas
    aliases: [弦图, 面积法, 出入相补, 勾股树]
    definition: 用四个全等的直角三角形围成一个以斜边为边的大正方形，中间空出一个小正方形，这个图形叫作赵爽弦图。用两种方法计算它的面积，就能证明勾股定理。
    figure:
      about: 赵爽弦图，四个全等的直角三角形围成边长为 c 的正方形，中间是一个小正方形
      points: { _A: [0, 0], _B: [5, 0], _C: [5, 5], _D: [0, 5], _E: [4, 2], _F: [3, 4], _G: [1, 3], _H: [2, 1] }
      draw: [polygon _E _F _G _H shaded, polygon _A _B _C _D, segment _A _E, segment _B _F, segment _C _G, segment _D _H, right _A _E _B, length _A _B "c", 'label (4.15,0.9) "a"', 'label (2.3,0.75) "b"']
    keyPoints:
      - 设直角边 $a<b$，斜边为 $c$。大正方形的面积是 $c^2$，小正方形的边长是 $b-a$。
      - |-
        $\because$ 大正方形的面积等于四个三角形与小正方形的面积之和，
        $\therefore c^2=4\times\frac{1}{2}ab+(b-a)^2$。
        展开得 $c^2=2ab+b^2-2ab+a^2$，即 $c^2=a^2+b^2$。
      - 以直角三角形的三边为边向外作正方形，两个小正方形的面积之和等于大正方形的面积。
      - 题目给出正方形的面积时，这个数已经是边长的平方，不要再平方一次。
    example: |-
      赵爽弦图中，大正方形的面积是 $25$，小正方形的面积是 $1$，求两条直角边的和 $a+b$。
      $a^2+b^2=25$，四个三角形的面积之和 $2ab=25-1=24$。
      $(a+b)^2=25+24=49$，所以 $a+b=7$。
    examExample: |-
      赵爽弦图中，每个直角三角形的两条直角边长为 $a$，$b$（$a<b$）。若大正方形的面积是 $34$，且 $a+b=8$，则中间小正方形的面积是（　　）
      A．$2$
      B．$4$
      C．$15$
      D．$19$
      解：由勾股定理，$a^2+b^2=34$。
      $\because(a+b)^2=64$，
      $\therefore2ab=64-34=30$。
      $\therefore$ 小正方形的面积 $(b-a)^2=34-30=4$，选 B。
    formulas: [squares-on-right-triangle]
  - id: special-right-triangle-sides
    section: '20.1'
    title: 特殊直角三角形的三边关系
    english: Sides of special right triangles
    aliases: [三角板三边比, 一比一比根号二, 一比根号三比二, 等边三角形面积, 306090三角形]
    definition: 由勾股定理可得，等腰直角三角形的三边之比为 $1:1:\sqrt{2}$；含 $30^\circ$ 角的直角三角形的三边之比（从短到长）为 $1:\sqrt{3}:2$。
    figure:
      about: 等腰直角三角形的三边为 1、1、根号 2，含 30 度角的直角三角形的三边为 1、根号 3、2
      points: { _A: [0, 0], _C: [1, 0], _B: [1, 1], _D: [1.5, 0], _F: '[1.5 + sqrt(3), 0]', _E: '[1.5 + sqrt(3), 1]' }
      draw:
        - polygon _A _B _C
        - polygon _D _E _F
        - right _A _C _B
        - right _D _F _E
        - angle _C _A _B "45^\circ"
        - angle _F _D _E "30^\circ"
        - length _A _C "1"
        - label (1.12,0.5) "1"
        - length _A _B "\sqrt{2}"
        - length _D _F "\sqrt{3}"
        - length _E _F "1"
        - label (2.3,0.63) "2"
    keyPoints:
      - 这两种三角形形状固定，知道任意一边就能求出另外两边。
      - 含 $30^\circ$ 角时，先求 $30^\circ$ 角所对的短直角边，它的 $2$ 倍是斜边，$\sqrt{3}$ 倍是长直角边。
      - 等边三角形被一条高分成两个含 $30^\circ$ 角的直角三角形，所以高是边长的 $\frac{\sqrt{3}}{2}$ 倍。
      - 比中的 $2$ 对应斜边，$\sqrt{3}$ 对应 $60^\circ$ 角所对的直角边，不要对错位置。
    example: |-
      求边长为 $6$ 的等边三角形的面积。
      高平分底边，所以高为 $\sqrt{6^2-3^2}=3\sqrt{3}$。
      面积为 $\frac{1}{2}\times6\times3\sqrt{3}=9\sqrt{3}$。
    formulas: [isosceles-right-triangle-sides, half-equilateral-sides, equilateral-height-and-area]
  - id: pythagoras-with-equations
    section: '20.1'
    title: 用勾股定理列方程
    english: Applying the theorem with equations
    aliases: [勾股定理的应用, 梯子问题, 折竹抵地, 引葭赴岸, 芦苇问题, 勾股方程]
    definition: 直角三角形中只知道一条边，但知道另外两边的和、差或倍数关系时，可以设一个未知数表示这两边，用勾股定理列方程。
    keyPoints:
      - 先从情境中找出直角，如竖直的墙、旗杆与水平地面所成的角。
      - 抓住不变的长度：梯子滑动时梯长不变，绳子拉直时绳长不变，折叠前后对应线段相等。
      - 已知一条直角边，以及斜边与另一条直角边的和或差时，方程两边的 $x^2$ 会抵消，剩下一元一次方程。
      - 斜边的平方单独写在等号一边；展开 $(x+1)^2$ 这样的式子时不要漏掉中间项。
    example: |-
      旗杆顶端垂下的绳子比旗杆长 $1\,\text{m}$。把绳子拉直，末端恰好落在离旗杆底部 $5\,\text{m}$ 的地面上。求旗杆的高。
      设旗杆高 $x\,\text{m}$，则 $x^2+5^2=(x+1)^2$。
      化简得 $2x=24$，$x=12$。旗杆高 $12\,\text{m}$。
    examExample: |-
      如图，秋千静止时，踏板 $A$ 离地面 $0.5\,\text{m}$。把踏板推到 $B$ 处，它沿水平方向前进了 $3\,\text{m}$，离地面 $1.5\,\text{m}$。绳索始终拉直，$BC\perp OA$ 于点 $C$。
      （1）求绳索 $OA$ 的长；
      （2）踏板沿水平方向离开静止位置 $4\,\text{m}$ 时，离地面多高？
      解：（1）设绳索长 $x\,\text{m}$。
      踏板升高了 $1.5-0.5=1$（米），
      $\therefore OB=x$，$OC=x-1$，$BC=3$。
      在 $\text{Rt}\triangle OBC$ 中，由勾股定理，
      $(x-1)^2+3^2=x^2$。
      解得 $x=5$。
      答：绳索长 $5\,\text{m}$。
      （2）这时踏板比点 $O$ 低 $\sqrt{5^2-4^2}=3$（米）。
      点 $O$ 离地面 $5+0.5=5.5$（米），
      $\therefore$ 踏板离地面 $5.5-3=2.5$（米）。
      答：踏板离地面 $2.5\,\text{m}$。
    examFigure:
      about: 秋千挂在 O 处，踏板从最低点 A 推到 B，BC 垂直于 OA
      points: { O: [0, 5.5], A: [0, 0.5], B: [3, 1.5], C: [0, 1.5] }
      draw: ['segment (-1.5,0) (4.5,0) thin', segment A O B, segment B C dashed, arc O A B thin, right O C B, dot A B]
    formulas: [pythagorean-formula]
  - id: square-roots-on-number-line
    section: '20.1'
    title: 在数轴上画出表示无理数的点
    english: Constructing square roots on the number line
    aliases: [作根号n, 数轴上表示根号, 海螺图]
    definition: 作一个斜边长为 $\sqrt{n}$ 的直角三角形，再以原点为圆心、斜边长为半径画弧，弧与数轴正半轴的交点就表示 $\sqrt{n}$。
    keyPoints:
      - $n$ 能写成两个正整数的平方和时，如 $10=3^2+1^2$，就取这两个数作为直角边的长。
      - 以 $\sqrt{2}$ 和 $1$ 为直角边可得 $\sqrt{3}$，照此继续，可以作出任何正整数的算术平方根。
      - 同一个圆与负半轴的交点表示 $-\sqrt{n}$。
      - 圆心不在原点时，交点表示的数是圆心表示的数加上或减去半径。
    example: |-
      在数轴上画出表示 $\sqrt{5}$ 的点。
      如图，点 $A$ 表示 $2$，过点 $A$ 作数轴的垂线，截取 $AB=1$，则 $OB=\sqrt{2^2+1^2}=\sqrt{5}$。
      以原点 $O$ 为圆心、$OB$ 为半径画弧，交正半轴于点 $C$，点 $C$ 即为所求。
    exampleFigure:
      about: 数轴上 OA 长为 2，AB 垂直于数轴且长为 1，以 OB 为半径的弧交数轴于 C
      points: { O: [0, 0], _A: [2, 0], B: [2, 1], C: '[sqrt(5), 0]' }
      draw: [numberline 0 3, segment O B _A, right O _A B, arc O C B accent, dot C, 'label (1.76,0.12) "A"']
    formulas: [pythagorean-side-lengths]
  - id: distance-by-pythagoras
    section: '20.1'
    title: 网格与坐标系中两点的距离
    english: Distance between points on a grid
    aliases: [两点间距离公式, 格点线段]
    definition: 在网格或平面直角坐标系中，一条斜放的线段可以看作直角三角形的斜边，两条直角边分别是两个端点的水平距离和竖直距离。
    figure: &coordinate-distance
      about: 坐标系中的线段 AB 是直角三角形 ABC 的斜边，AC 水平，BC 竖直
      points: { A: [1, 1], B: [5, 4], C: [5, 1] }
      draw: [axes -1 6 -1 5, segment A B accent, segment A C B dashed, right A C B, dot A B]
    keyPoints:
      - 水平距离是横坐标之差的绝对值，竖直距离是纵坐标之差的绝对值。
      - 点 $(x,y)$ 到原点的距离是 $\sqrt{x^2+y^2}$。
      - 只需比较长短时，比较距离的平方即可，不必开方。
      - 坐标是负数时，作差要加括号，如 $4-(-2)=6$。
    example: |-
      求点 $(-2,1)$ 与点 $(4,9)$ 之间的距离。
      水平距离是 $4-(-2)=6$，竖直距离是 $9-1=8$。
      所求距离是 $\sqrt{6^2+8^2}=10$。
    formulas: [coordinate-distance-formula]
  - id: shortest-path-on-solids
    section: '20.1'
    title: 立体图形表面上的最短路径
    english: Shortest paths on the surface of a solid
    aliases: [蚂蚁爬行, 蚂蚁吃食, 化曲为直]
    definition: 求沿立体图形表面的最短路径，先把经过的面展开成平面图形，根据“两点之间，线段最短”连接两点，再用勾股定理求长度。
    keyPoints:
      - 圆柱的侧面展开是长方形，两条邻边分别等于底面周长和圆柱的高。
      - 沿侧面爬到正对面，水平方向只走半个底面周长；绕一整圈才是整个周长。
      - 沿长方体表面爬到相对的顶点有三种展开方法，要分别计算，取最小的。
      - 路径必须在表面上，不能直接连接两点穿过立体图形的内部。
    example: |-
      圆柱高 $5\,\text{cm}$，底面周长 $24\,\text{cm}$。蚂蚁从下底面边缘的点 $A$ 沿侧面爬到正对面的上底面边缘的点 $B$，最短要爬多远？
      如图，展开侧面，$AC=12$，$BC=5$。
      $AB=\sqrt{12^2+5^2}=13$，最短要爬 $13\,\text{cm}$。
    exampleFigure:
      about: 圆柱侧面展开成的长方形，A 是左下角，B 是上边的中点，C 是下边的中点
      points: { A: [0, 0], C: [12, 0], B: [12, 5], _D: [24, 0], _E: [24, 5], _F: [0, 5] }
      draw: [polygon A _D _E _F, segment A B accent, segment B C dashed, right A C B, length A C "12", length _D _E "5"]
    examExample: |-
      一个无盖的圆柱形杯子高 $11\,\text{cm}$，底面周长 $24\,\text{cm}$，厚度不计。蚂蚁在外壁离杯口 $2\,\text{cm}$ 的 $A$ 处，一滴蜂蜜在正对面的内壁离杯底 $4\,\text{cm}$ 的 $B$ 处。蚂蚁爬到蜂蜜处的最短路程是（　　）
      A．$13\,\text{cm}$
      B．$15\,\text{cm}$
      C．$6\sqrt{5}\,\text{cm}$
      D．$21\,\text{cm}$
      解：蚂蚁必须翻过杯口。如图，展开半个侧面，作点 $A$ 关于杯口线的对称点 $A'$。
      由轴对称，最短路程等于 $A'B$ 的长。
      水平距离 $CB=24\div2=12$。
      竖直距离 $A'C=2+(11-4)=9$。
      $\therefore A'B=\sqrt{12^2+9^2}=15$，选 B。
    examFigure:
      about: 半个侧面的展开图，上边是杯口，A′ 是 A 关于杯口的对称点，BC 垂直于左边
      points: { A: [0, 9], B: [12, 4], Ap: [0, 13], C: [0, 4], _P: 'meet(Ap, B, [0, 11], [1, 11])' }
      draw: ['polygon (0,0) (12,0) (12,11) (0,11)', segment A _P B accent, segment A Ap _P dashed, segment C B dashed, right A C B, dot A B Ap, 'label (9.5,12) "\text{杯口}"']
    formulas: [pythagorean-side-lengths]
  - id: converse-of-pythagoras
    section: '20.2'
    title: 勾股定理的逆定理
    english: Converse of the Pythagorean theorem
    aliases: [勾股逆定理, 判断直角三角形]
    definition: 如果三角形的三边长 $a$，$b$，$c$ 满足 $a^2+b^2=c^2$，那么这个三角形是直角三角形，长为 $c$ 的边所对的角是直角。
    figure: *right-triangle
    keyPoints:
      - 勾股定理由直角得到三边的关系，逆定理由三边的关系得到直角，可以用来证明垂直。
      - 先找出最长边，再分别计算它的平方和另外两边的平方和，比较是否相等。
      - 求不规则四边形的面积，常连一条对角线，先用勾股定理求出它，再用逆定理判断另一个三角形。
      - 得出结论之前，不能把边称为“斜边”“直角边”，也不能先写出等式再去验算。
      - |-
        定理的证明：另作一个直角边长为 $a$，$b$ 的直角三角形。
        由勾股定理，它的斜边长为 $\sqrt{a^2+b^2}=c$。
        $\therefore$ 它与原三角形的三边分别相等，两个三角形全等（SSS）。
        $\therefore$ 原三角形中，长为 $c$ 的边所对的角是直角。
    example: |-
      三角形的三边长为 $2$，$3$，$\sqrt{5}$，它是直角三角形吗？
      最长边是 $3$，$3^2=9$。
      $2^2+(\sqrt{5})^2=9$，与最长边的平方相等。
      所以它是直角三角形，长为 $3$ 的边所对的角是直角。
    examExample: |-
      在凸四边形 $ABCD$ 中，$\angle B=90^\circ$，$AB=BC=4$，$AD=2$，$CD=6$。
      （1）求 $\angle BAD$；
      （2）求四边形 $ABCD$ 的面积。
      解：（1）如图，连接 $AC$。
      $\because\angle B=90^\circ$，$AB=BC=4$，
      $\therefore\angle BAC=45^\circ$，$AC=\sqrt{4^2+4^2}=4\sqrt{2}$。
      $\because AC^2+AD^2=32+4=36$，$CD^2=36$，
      $\therefore AC^2+AD^2=CD^2$。
      $\therefore\angle CAD=90^\circ$（勾股定理的逆定理）。
      $\therefore\angle BAD=45^\circ+90^\circ=135^\circ$。
      （2）$S_{\triangle ABC}=\frac{1}{2}\times4\times4=8$，
      $S_{\triangle ACD}=\frac{1}{2}\times2\times4\sqrt{2}=4\sqrt{2}$。
      $\therefore$ 四边形 $ABCD$ 的面积是 $8+4\sqrt{2}$。
    examFigure:
      about: 四边形 ABCD 中，角 B 是直角，辅助线是对角线 AC
      points: { B: [0, 0], A: [0, 4], C: [4, 0], D: 'apex(A, C, 2, 6)' }
      draw: [polygon A B C D, segment A C dashed, right A B C, length A B "4", length B C "4", length A D "2", length C D "6"]
    formulas: [pythagorean-converse-formula]
  - id: pythagorean-triples
    section: '20.2'
    title: 勾股数
    english: Pythagorean triples
    aliases: [勾股数组, 常见勾股数, 345三角形]
    definition: 能够成为直角三角形三条边长的三个正整数，叫作勾股数。
    keyPoints:
      - 常见的勾股数有 $(3,4,5)$，$(5,12,13)$，$(8,15,17)$，$(7,24,25)$，$(9,40,41)$。
      - 一组勾股数同乘一个正整数，得到的仍是勾股数，如 $(6,8,10)$。
      - 任取正整数 $m>n$，则 $m^2-n^2$，$2mn$，$m^2+n^2$ 是一组勾股数。
      - $0.3$，$0.4$，$0.5$ 能作为直角三角形的三边长，但不是正整数，所以不是勾股数。
    example: |-
      $20$，$21$，$29$ 是勾股数吗？
      三个数都是正整数，且 $20^2+21^2=841=29^2$。
      所以它们是勾股数。
    formulas: [pythagorean-triple-generator]
  - id: method-least-sum-of-segments
    section: 专题
    title: 专题：将军饮马求最小值
    english: Computing the least sum of two segments
    aliases: [将军饮马, 线段和的最小值, 两定一动, 一定两动, 最值问题]
    definition: 求折线长的最小值，先用轴对称把折线“拉直”，再把拉直后的线段放进直角三角形，用勾股定理算出它的长。
    figure:
      about: A、B 到直线的距离是 1 和 2，水平相距 4，A′B 是直角边为 3 和 4 的直角三角形的斜边
      points: { A: [0, 1], B: [4, 2], Ap: [0, -1], C: [4, -1], P: 'meet(Ap, B, [0, 0], [1, 0])' }
      draw: ['segment (-0.8,0) (5,0)', segment A P B accent, segment A Ap P dashed, segment Ap C B dashed, right Ap C B, length Ap C "4", dot A B]
    keyPoints:
      - 怎样识别：动点在一条直线上，求它到两个点的距离之和的最小值，或三角形周长的最小值。
      - 为什么可行：作点 $A$ 关于直线的对称点 $A'$，则 $PA+PB=PA'+PB\ge A'B$，点 $P$ 在线段 $A'B$ 上时取等号。
      - 图中 $A$，$B$ 到直线的距离是 $1$ 和 $2$，水平相距 $4$，最小值就是 $\sqrt{4^2+(1+2)^2}=5$。
      - 等腰三角形、正方形这样的轴对称图形里，对称点往往是现成的顶点，不必另作。
      - 拉直后的另一端也在一条直线上运动时，再用一次“垂线段最短”。
      - 易错：对称轴是动点所在的直线；问周长时要加上固定的那条边；取最小值的点必须在动点的范围内。
    example: |-
      等边 $\triangle ABC$ 的边长为 $6$，$AD$ 是高，$P$ 是线段 $AD$ 上的动点，点 $E$ 在边 $AB$ 上。
      （1）若 $AE=2$，求 $PB+PE$ 的最小值；
      （2）若点 $E$ 也可以在边 $AB$ 上移动，求 $PB+PE$ 的最小值。
      解：如图，连接 $PC$，$CE$，作 $CH\perp AB$ 于点 $H$。
      $\because\triangle ABC$ 是等边三角形，
      $\therefore AH=3$，$AD$ 垂直平分 $BC$（三线合一）。
      $\therefore CH=\sqrt{6^2-3^2}=3\sqrt{3}$，$PB=PC$。
      $\therefore PB+PE=PC+PE\ge CE$，
      当 $P$ 是 $CE$ 与 $AD$ 的交点时取等号。
      （1）$EH=AH-AE=1$。
      在 $\text{Rt}\triangle CEH$ 中，$CE=\sqrt{1^2+(3\sqrt{3})^2}=2\sqrt{7}$。
      $\therefore$ 最小值是 $2\sqrt{7}$。
      （2）由垂线段最短，$CE\ge CH$，点 $E$ 与 $H$ 重合时取等号。
      $\therefore$ 最小值是 $3\sqrt{3}$。
    exampleFigure:
      about: 等边三角形 ABC 中，P 在高 AD 上，E 在 AB 上，辅助线 CH 垂直于 AB
      points: { B: [0, 0], C: [6, 0], A: 'apex(B, C, 6, 6)', D: 'mid(B, C)', E: 'along(A, B, 1/3)', H: 'mid(A, B)', P: 'along(A, D, 0.82)' }
      draw: [polygon A B C, segment A D, segment B P E accent, segment P C E dashed, segment C H dashed, right C H B, right A D C]
    formulas: [shortest-path-inequality, pythagorean-side-lengths]
formulas:
  - id: pythagorean-formula
    category: geometry
    name: 勾股定理
    english: Pythagorean theorem
    aliases: [a²+b²=c², 勾三股四弦五, 毕达哥拉斯定理, 商高定理, a2+b2=c2, a方加b方等于c方, 勾股定理公式]
    statement: 直角三角形两条直角边的平方和等于斜边的平方。
    latex: a^2+b^2=c^2
    conditions: 在 $\text{Rt}\triangle ABC$ 中，$\angle C=90^\circ$。
    variables: &sides
      a: 直角边 $BC$ 的长
      b: 直角边 $AC$ 的长
      c: 斜边 $AB$ 的长
    figure: *right-triangle
    check: &random-right-triangle
      let: { A B P: triangle(), C: 'foot(B, A, P)', a: 'dist(B, C)', b: 'dist(A, C)', c: 'dist(A, B)', h: 'dist(C, foot(C, A, B))' }
      where: b > 0.1
  - id: pythagorean-side-lengths
    category: geometry
    name: 由两边求直角三角形的第三边
    english: Third side of a right triangle
    aliases: [勾股定理的变形, 求斜边, 求直角边]
    statement: 斜边等于两条直角边的平方和的算术平方根；直角边等于斜边与另一条直角边的平方差的算术平方根。
    latex: \begin{gathered}c=\sqrt{a^2+b^2}\\a=\sqrt{c^2-b^2}\\b=\sqrt{c^2-a^2}\end{gathered}
    conditions: $\angle C=90^\circ$；使用前先确定哪条边是斜边。
    variables: *sides
    figure: *right-triangle
    check: *random-right-triangle
  - id: altitude-to-hypotenuse
    category: geometry
    name: 直角三角形斜边上的高
    english: Altitude to the hypotenuse
    aliases: [等面积法, 等积法]
    statement: 斜边上的高等于两条直角边的积除以斜边。
    latex: h=\frac{ab}{c}
    conditions: $\angle ACB=90^\circ$，$CD\perp AB$ 于点 $D$。
    variables:
      h: 斜边上的高 $CD$
      a: 直角边 $BC$ 的长
      b: 直角边 $AC$ 的长
      c: 斜边 $AB$ 的长
    figure:
      about: 直角三角形 ABC，CD 是斜边 AB 上的高
      points: { A: [0, 0], B: [5, 0], C: 'apex(A, B, 4, 3)', D: 'foot(C, A, B)' }
      draw: [polygon A B C, segment C D accent, right A C B, right C D B, length B C "a", length A C "b", length C D "h", 'arrow (2.25,-0.65) (0,-0.65) thin', 'arrow (2.75,-0.65) (5,-0.65) thin', 'label (2.5,-0.65) "c"']
    check: *random-right-triangle
  - id: squares-on-right-triangle
    category: geometry
    name: 直角三角形三边上正方形的面积
    english: Squares on the sides of a right triangle
    aliases: [勾股树]
    statement: 以两条直角边为边的正方形的面积之和，等于以斜边为边的正方形的面积。
    latex: S_1+S_2=S_3
    conditions: 三角形是直角三角形。把三个正方形都换成以各边为直径的半圆，或都换成等边三角形，结论仍成立。
    variables:
      S_1: 一条直角边上的正方形的面积
      S_2: 另一条直角边上的正方形的面积
      S_3: 斜边上的正方形的面积
    figure:
      about: 直角三角形的三边上各向外作一个正方形
      points: { _C: [0, 0], _A: [4, 0], _B: [0, 3] }
      draw:
        - polygon _A _B _C shaded
        - segment _B (-3,3) (-3,0) _C (0,-4) (4,-4) _A (7,4) (3,7) _B
        - right _A _C _B
        - label (-1.5,1.5) "S_1"
        - label (2,-2) "S_2"
        - label (3.5,3.5) "S_3"
    check:
      let: { A B P: triangle(), C: 'foot(B, A, P)', S1: '2*area(B, C, rotate(B, C, 90))', S2: '2*area(A, C, rotate(A, C, 90))', S3: '2*area(A, B, rotate(A, B, 90))' }
  - id: isosceles-right-triangle-sides
    category: geometry
    name: 等腰直角三角形的三边关系
    english: Sides of an isosceles right triangle
    aliases: [45°直角三角形, 一比一比根号二]
    statement: 等腰直角三角形的斜边是直角边的 $\sqrt{2}$ 倍。
    latex: c=\sqrt{2}a
    conditions: $\angle C=90^\circ$，$AC=BC$。
    variables:
      a: 直角边的长
      c: 斜边的长
    figure:
      about: 等腰直角三角形 ABC，直角边为 a，斜边为 c
      points: { A: [0, 0], C: [3, 0], B: [3, 3] }
      draw: [polygon A B C, right A C B, angle C A B "45^\circ", length B C "a", length A C "a", length A B "c"]
    check:
      let: { A C P: triangle(), B: 'rotate(A, C, 90)', a: 'dist(A, C)', c: 'dist(A, B)' }
  - id: half-equilateral-sides
    category: geometry
    name: 含 30° 角的直角三角形的三边关系
    english: Sides of a 30–60–90 triangle
    aliases: [一比根号三比二]
    statement: 斜边是短直角边的 $2$ 倍，长直角边是短直角边的 $\sqrt{3}$ 倍。
    latex: c=2a,\quad b=\sqrt{3}a
    conditions: $\angle C=90^\circ$，$\angle A=30^\circ$。
    variables:
      a: $30^\circ$ 角所对的直角边
      b: $60^\circ$ 角所对的直角边
      c: 斜边
    figure:
      about: 直角三角形 ABC，角 A 为 30 度
      points: { A: [0, 0], C: '[2*sqrt(3), 0]', B: '[2*sqrt(3), 2]' }
      draw: [polygon A B C, right A C B, angle C A B "30^\circ", length B C "a", length A C "b", length A B "c"]
    check:
      let: { A B P: triangle(), C: 'foot(B, A, rotate(B, A, 30))', a: 'dist(B, C)', b: 'dist(A, C)', c: 'dist(A, B)' }
  - id: equilateral-height-and-area
    category: geometry
    name: 等边三角形的高与面积
    english: Height and area of an equilateral triangle
    aliases: [正三角形面积, 四分之根号三]
    statement: 等边三角形的高是边长的 $\frac{\sqrt{3}}{2}$ 倍，面积是边长的平方的 $\frac{\sqrt{3}}{4}$ 倍。
    latex: h=\frac{\sqrt{3}}{2}a,\quad S=\frac{\sqrt{3}}{4}a^2
    conditions: 三角形的三边都相等。
    variables: { a: 边长, h: 高, S: 面积 }
    figure:
      about: 边长为 a 的等边三角形 ABC，高 AD 为 h
      points: { B: [0, 0], C: [4, 0], A: 'apex(B, C, 4, 4)', D: [2, 0] }
      draw: [polygon A B C, segment A D dashed, right A D C, length A B "a", length A D "h"]
    check:
      let: { B C P: triangle(), A: 'rotate(C, B, 60)', a: 'dist(B, C)', h: 'dist(A, foot(A, B, C))', S: 'area(A, B, C)' }
  - id: coordinate-distance-formula
    category: geometry
    name: 坐标平面内两点间的距离
    english: Distance between two points in the plane
    aliases: [两点间距离公式, 两点距离公式]
    tag: extension
    statement: 两点间的距离等于横坐标之差与纵坐标之差的平方和的算术平方根。
    latex: AB=\sqrt{(x_2-x_1)^2+(y_2-y_1)^2}
    conditions: $A(x_1,y_1)$，$B(x_2,y_2)$ 是平面直角坐标系中的任意两点，两轴的单位长度相同。
    variables:
      x_1,y_1: 点 $A$ 的横坐标和纵坐标
      x_2,y_2: 点 $B$ 的横坐标和纵坐标
    figure: *coordinate-distance
    check:
      let: { A: point(), B: point(), x1 y1: A, x2 y2: B }
  - id: pythagorean-converse-formula
    category: geometry
    name: 勾股定理的逆定理
    english: Converse of the Pythagorean theorem
    aliases: [勾股逆定理]
    statement: 如果三角形两边的平方和等于第三边的平方，那么第三边所对的角是直角。
    latex: a^2+b^2=c^2\Rightarrow\angle ACB=90^\circ
    conditions: $a$，$b$，$c$ 是 $\triangle ABC$ 的三边长，其中 $c$ 最长。
    variables:
      a: 边 $BC$ 的长
      b: 边 $AC$ 的长
      c: 最长边 $AB$ 的长
    figure: *right-triangle
    check:
      let: { a: 'real(1, 9)', b: 'real(1, 9)', c: 'sqrt(a*a + b*b)', A: '[0, 0]', B: '[c, 0]', C: 'apex(A, B, b, a)' }
  - id: pythagorean-triple-generator
    category: algebra
    name: 勾股数的构造公式
    english: Generating Pythagorean triples
    aliases: [勾股数公式]
    statement: 两个不相等的正整数的平方差、积的 $2$ 倍、平方和组成一组勾股数。
    latex: (m^2-n^2)^2+(2mn)^2=(m^2+n^2)^2
    conditions: $m$，$n$ 是正整数，且 $m>n$。
    variables: { m: 较大的正整数, n: 较小的正整数 }
    check:
      let: { n: 'int(1, 12)', m: 'n + int(1, 12)' }
