id: circles
order: 6
title: 圆
english: Circles
items:
  - id: equal-length-arcs-not-congruent
    title: 长度相等的弧是等弧吗
    aliases: [等弧的概念]
    problem: 半径为 $2$ 的圆中 $180^\circ$ 的圆心角所对的弧，与半径为 $4$ 的圆中 $90^\circ$ 的圆心角所对的弧，是等弧吗？
    wrongWork: 前者是周长 $4\pi$ 的一半，后者是周长 $8\pi$ 的四分之一，长度都是 $2\pi$，所以是等弧。
    wrongAnswer: 是等弧
    errorAnalysis: 把“等长的线段能重合”搬到了弧上。弧还有弯曲程度的不同，半径不同的两条弧即使一样长也不能重合。
    correctSolution: |-
      等弧是在同圆或等圆中能够互相重合的弧。
      这两条弧的半径不同，不能重合，只是长度相等。
    answer: 不是等弧
    points: [chords-and-arcs]
  - id: radius-from-nearest-and-farthest
    title: 由点到圆的最近、最远距离求半径
    aliases: [点与圆的位置关系, 点圆最值]
    problem: 平面内一点到圆上各点的距离，最小是 $2$，最大是 $8$，求圆的半径。
    wrongWork: 直径为 $8-2=6$，所以半径为 $3$。
    wrongAnswer: $3$
    errorAnalysis: 默认了这个点在圆外。点在圆内时，最近点和最远点在它的两侧，直径是两个距离之和。
    correctSolution: |-
      最近点和最远点是同一条直径的两个端点。
      点在圆外时，半径为 $\frac{8-2}{2}=3$。
      点在圆内时，半径为 $\frac{8+2}{2}=5$。
    answer: $3$ 或 $5$
    points: [point-and-circle-position]
    check: { value: 'pairs(range(1, 12), range(0, 12)).filter(([r, d]) => near(dist([d, 0], [r, 0]), shown(1)) && near(dist([d, 0], [-r, 0]), shown(2))).map(([r]) => r)' }
  - id: circumcentre-may-be-outside
    title: 圆内接等腰三角形的高
    aliases: [外心的位置, 外接圆, 钝角三角形]
    problem: 一个等腰三角形的底边长为 $8$，外接圆的半径为 $5$，求底边上的高。
    wrongWork: 圆心到底边的距离是 $\sqrt{5^2-4^2}=3$，所以高为 $5+3=8$。
    wrongAnswer: $8$
    errorAnalysis: 总把外心画在三角形内部。顶角是钝角时外心在三角形外，顶点落在底边所对的劣弧上。
    correctSolution: |-
      顶角的顶点和圆心都在底边的垂直平分线上，圆心到底边的距离是 $3$。
      顶点在优弧上（图中 $A_1$）时，高为 $5+3=8$。
      顶点在劣弧上（图中 $A_2$）时，高为 $5-3=2$。
    solutionFigure:
      about: 以弦 BC 为底的两个圆内接等腰三角形
      points: { O: [0, 0], B: [-4, -3], C: [4, -3], A1: [0, 5], A2: [0, -5] }
      draw: [circle O B, polygon A1 B C, segment B A2 C accent, segment A1 A2 dashed, dot O]
    answer: $2$ 或 $8$
    points: [circumcircle-and-circumcentre, perpendicular-diameter]
    check: { value: 'cut([0, 0], [0, 1], apex([-shown(1) / 2, 0], [shown(1) / 2, 0], shown(2), shown(2)), shown(2)).map(p => abs(p[1]))' }
  - id: contradiction-wrong-assumption
    title: 反证法的第一步怎样假设
    aliases: [反设, 至少有一个的否定]
    problem: 用反证法证明“三角形中至少有一个内角不大于 $60^\circ$”，应先假设什么？
    wrongWork: “不大于”的反面是“大于”，所以假设至少有一个内角大于 $60^\circ$。
    wrongAnswer: 至少有一个内角大于 $60^\circ$
    errorAnalysis: 只否定了“不大于”，没有否定“至少有一个”。在直角三角形中，这个假设与原结论同时成立，可见它不是结论的反面。
    correctSolution: |-
      “至少有一个”的反面是“一个也没有”。
      没有一个内角不大于 $60^\circ$，就是三个内角都大于 $60^\circ$。
      这样内角和就大于 $180^\circ$，与三角形内角和定理矛盾，原命题得证。
    answer: 三个内角都大于 $60^\circ$
    points: [proof-by-contradiction]
  - id: half-chord-as-answer
    title: 用垂径定理求弦长
    aliases: [半弦, 弦心距]
    problem: 圆的半径为 $13$，圆心到一条弦的距离为 $5$，求这条弦的长。
    wrongWork: 由勾股定理，弦长为 $\sqrt{13^2-5^2}=12$。
    wrongAnswer: $12$
    errorAnalysis: 直角三角形的那条直角边只是从垂足到弦的一个端点，是弦的一半。算出熟悉的勾股数就停笔，忘了题目问的是整条弦。
    correctSolution: |-
      过圆心作弦的垂线，由垂径定理，垂足是弦的中点。
      弦的一半为 $\sqrt{13^2-5^2}=12$。
      弦长为 $2\times12=24$。
    answer: $24$
    points: [perpendicular-diameter, chord-length-and-arch-height]
    check: { value: 'dist(...cut([0, shown(2)], [1, shown(2)], [0, 0], shown(1)))' }
  - id: bisected-chord-may-be-diameter
    title: 平分弦的直径一定垂直于弦吗
    aliases: [垂径定理的推论]
    problem: 判断命题“平分弦的直径垂直于这条弦”的真假。
    wrongWork: 这是垂径定理的推论，是真命题。
    wrongAnswer: 真命题
    errorAnalysis: 漏记了推论中“弦不是直径”的条件。证明要用到圆心与弦的两端组成的等腰三角形，弦经过圆心时这个三角形不存在。
    correctSolution: |-
      如图，直径 $CD$ 经过直径 $AB$ 的中点 $O$，所以它平分弦 $AB$。
      但 $CD$ 与 $AB$ 不垂直，这就是一个反例。
    solutionFigure:
      about: 两条直径 AB 和 CD 互相平分，但不垂直
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 50)', D: 'polar(O, 3, 230)' }
      draw: [circle O A, segment A B, segment C D accent, dot O]
    answer: 假命题
    points: [perpendicular-diameter]
  - id: parallel-chords-distance
    title: 两条平行弦之间的距离
    aliases: [平行弦, 同侧异侧]
    problem: 半径为 $10$ 的圆中，两条平行弦的长为 $12$ 和 $16$，求它们之间的距离。
    wrongWork: 两条弦的弦心距是 $8$ 和 $6$，所以距离为 $8+6=14$。
    wrongAnswer: $14$
    errorAnalysis: 弦长只能确定弦离圆心多远，不能确定它在圆心的哪一侧。错解只画了圆心夹在两弦之间的图。
    correctSolution: |-
      两个弦心距是 $\sqrt{10^2-6^2}=8$ 和 $\sqrt{10^2-8^2}=6$。
      两弦在圆心的两侧时，距离为 $8+6=14$。
      两弦在圆心的同侧时，距离为 $8-6=2$。
    solutionFigure:
      about: 左图两条平行弦在圆心两侧，右图在圆心同侧
      points: { _O: [0, 0], _P: [24, 0] }
      draw: [circle _O 10, circle _P 10, dot _O _P, 'segment (-6,8) (6,8) accent', 'segment (-8,-6) (8,-6) accent', 'segment (18,8) (30,8) accent', 'segment (16,6) (32,6) accent', 'segment (0,8) (0,-6) dashed', 'segment _P (24,8) dashed']
    answer: $2$ 或 $14$
    points: [chord-length-and-arch-height]
    check: { value: 'roots(y => dist([0, 0], [shown(3) / 2, y]) - shown(1), -10, 10).map(y => abs(y - roots(z => dist([0, 0], [shown(2) / 2, z]) - shown(1), 0, 10)[0]))' }
  - id: arch-height-as-chord-distance
    title: 由跨度和拱高求半径
    aliases: [拱桥问题, 弓形高]
    problem: 一座圆弧形拱门的跨度是 $8$ 米，拱高是 $2$ 米，求圆弧的半径。
    wrongWork: 半弦是 $4$ 米，半径为 $\sqrt{4^2+2^2}=2\sqrt5$ 米。
    wrongAnswer: $2\sqrt5$ 米
    errorAnalysis: 拱高是弧的中点到弦的距离，不是圆心到弦的距离。错解算出的是拱顶到拱脚的距离。
    correctSolution: |-
      设半径为 $r$ 米，则圆心到弦的距离是 $(r-2)$ 米。
      由勾股定理，$r^2=4^2+(r-2)^2$。
      解得 $r=5$。
    solutionFigure:
      about: 半径 r、半弦 4 和弦心距 r 减 2 组成直角三角形，拱高是 2
      points: { _O: [0, 0], _A: [-4, 3], _B: [4, 3], _C: [0, 5], _D: [0, 3] }
      draw: [arc _O _B _A accent, segment _A _B, segment _A _O _C dashed, right _A _D _O, dot _O, length _O _A "r", 'label (-1.8,3.4) "4"', 'label (0.35,4) "2"', 'label (0.8,1.5) "r-2"']
    answer: $5$ 米
    points: [chord-length-and-arch-height]
    check: { value: 'dist(circumcentre([-shown(1) / 2, 0], [shown(1) / 2, 0], [0, shown(2)]), [0, shown(2)])' }
  - id: doubled-arc-doubled-chord
    title: 弧加倍时弦怎样变
    aliases: [弧弦圆心角, 二倍弧]
    problem: 在一个圆中，$60^\circ$ 的圆心角所对的弦长为 $2$，求 $120^\circ$ 的圆心角所对的弦长。
    wrongWork: 圆心角是原来的 $2$ 倍，弦也是原来的 $2$ 倍，长为 $4$。
    wrongAnswer: $4$
    errorAnalysis: 定理只说等角对等弦，没有说弦长与圆心角成正比例。两条短弦与长弦围成三角形，长弦一定小于两条短弦之和。
    correctSolution: |-
      $60^\circ$ 的圆心角所对的弦等于半径，所以半径为 $2$。
      过圆心作所求弦的垂线，得到含 $30^\circ$ 角的直角三角形，弦心距为 $1$。
      弦长为 $2\sqrt{2^2-1^2}=2\sqrt3$。
    answer: $2\sqrt3$
    points: [arcs-chords-central-angles]
    check: { value: 'shown(2) * dist([1, 0], polar([0, 0], 1, shown(3))) / dist([1, 0], polar([0, 0], 1, shown(1)))' }
  - id: chord-has-two-inscribed-angles
    title: 一条弦所对的圆周角
    aliases: [弦所对的圆周角, 优弧劣弧]
    problem: 圆的一条弦恰好等于半径，求这条弦所对的圆周角。
    wrongWork: 弦与两条半径围成等边三角形，圆心角是 $60^\circ$，所以圆周角是 $30^\circ$。
    wrongAnswer: $30^\circ$
    errorAnalysis: 把“弦所对”当成了“弧所对”。一条弦把圆分成两条弧，圆周角的顶点在哪一条弧上都可以。
    correctSolution: |-
      这条弦所对的圆心角是 $60^\circ$。
      顶点在优弧上时，圆周角为 $30^\circ$。
      顶点在劣弧上时，由圆内接四边形对角互补，圆周角为 $150^\circ$。
    answer: $30^\circ$ 或 $150^\circ$
    points: [inscribed-angle, cyclic-quadrilateral]
    check: { value: '[20, 200].map(t => angle([1, 0], polar([0, 0], 1, t), apex([0, 0], [1, 0], 1, 1)))' }
  - id: inscribed-angle-on-wrong-arc
    title: 直径与圆周角：哪两个角对着同一条弧
    aliases: [同弧所对的圆周角, 直径对直角]
    problem: 如图，$AB$ 是 $\odot O$ 的直径，点 $C$，$D$ 在圆上，$\angle CAB=35^\circ$，求 $\angle ADC$。
    figure:
      about: AB 是圆 O 的直径，C、D 在 AB 两侧，角 CAB 等于 35 度
      points: { O: [0, 0], A: [-3, 0], B: [3, 0], C: 'polar(O, 3, 70)', D: 'polar(O, 3, 275)' }
      draw: [circle O A, segment C A B, segment A D C accent, angle C A B "35^\circ", dot O]
    wrongWork: 同弧所对的圆周角相等，所以 $\angle ADC=\angle CAB=35^\circ$。
    wrongAnswer: $35^\circ$
    errorAnalysis: $\angle CAB$ 对着 $\overarc{BC}$，$\angle ADC$ 对着 $\overarc{AC}$，不是同一条弧。看角的两边与圆的另外两个交点，才能认准它所对的弧。
    correctSolution: |-
      连接 $BC$。$AB$ 是直径，所以 $\angle ACB=90^\circ$。
      $\angle ABC=90^\circ-35^\circ=55^\circ$。
      $\angle ADC$ 与 $\angle ABC$ 都对着 $\overarc{AC}$，所以 $\angle ADC=55^\circ$。
    answer: $55^\circ$
    points: [inscribed-angle-corollaries]
    check: { where: 'shown(5)', value: 'angle(A, D, C)' }
  - id: centre-is-not-cyclic-vertex
    title: 有一个顶点是圆心的四边形
    aliases: [圆内接四边形, 对角互补]
    problem: 如图，点 $A$，$B$，$C$ 在 $\odot O$ 上，点 $B$ 在劣弧 $\overarc{AC}$ 上，$\angle AOC=100^\circ$，求 $\angle ABC$。
    figure:
      about: 圆心角 AOC 等于 100 度，点 B 在劣弧 AC 上
      points: { O: [0, 0], A: 'polar(O, 3, 220)', C: 'polar(O, 3, 320)', B: 'polar(O, 3, 278)' }
      draw: [circle O A, polygon O A B C, angle A O C "100^\circ", dot O]
    wrongWork: 四边形 $OABC$ 对角互补，所以 $\angle ABC=180^\circ-100^\circ=80^\circ$。
    wrongAnswer: $80^\circ$
    errorAnalysis: 圆心 $O$ 不在圆上，四边形 $OABC$ 不是圆内接四边形。在圆的里面，不等于内接于圆。
    correctSolution: |-
      在优弧上取一点 $D$，连接 $AD$，$CD$，则 $\angle ADC=\frac12\angle AOC=50^\circ$。
      四边形 $ABCD$ 内接于圆，所以 $\angle ABC=180^\circ-50^\circ=130^\circ$。
    solutionFigure:
      about: 在优弧上取点 D，得到圆内接四边形 ABCD
      points: { O: [0, 0], A: 'polar(O, 3, 220)', C: 'polar(O, 3, 320)', B: 'polar(O, 3, 278)', D: 'polar(O, 3, 95)' }
      draw: [circle O A, polygon O A B C, segment A D C dashed, angle A D C "50^\circ"]
    answer: $130^\circ$
    points: [cyclic-quadrilateral, inscribed-angle]
    check: { where: 'shown(7)', value: 'angle(A, B, C)' }
  - id: arc-length-with-inscribed-angle
    title: 已知圆周角求弧长
    aliases: [弧长公式中的n]
    problem: 在半径为 $9$ 的圆中，一条弧所对的圆周角是 $40^\circ$，求这条弧的长。
    wrongWork: $l=\frac{40\pi\times9}{180}=2\pi$。
    wrongAnswer: $2\pi$
    errorAnalysis: 弧长公式中的 $n$ 是圆心角的度数。见到角度就代入，没有看它的顶点是在圆心还是在圆上。
    correctSolution: |-
      这条弧所对的圆心角是 $2\times40^\circ=80^\circ$。
      $l=\frac{80\pi\times9}{180}=4\pi$。
    answer: $4\pi$
    points: [arc-length, inscribed-angle]
    check: { value: 'roots(t => angle([9, 0], polar([0, 0], 9, 270), polar([0, 0], 9, t)) - shown(2), 1, 179)[0] / 360 * 2 * PI * shown(1)' }
  - id: sector-perimeter-without-radii
    title: 由扇形的周长求面积
    aliases: [扇形周长, 铁丝围扇形]
    problem: 用一根长 $20$ 厘米的铁丝恰好围成一个半径为 $6$ 厘米的扇形，求扇形的面积。
    wrongWork: $S=\frac12lR=\frac12\times20\times6=60$（平方厘米）。
    wrongAnswer: $60$ 平方厘米
    errorAnalysis: 扇形的边界包括一条弧和两条半径，铁丝的长是周长，不是公式里的弧长 $l$。
    correctSolution: |-
      弧长为 $20-2\times6=8$（厘米）。
      面积为 $\frac12\times8\times6=24$（平方厘米）。
    answer: $24$ 平方厘米
    points: [sector-area]
    check: { value: 'roots(n => 2 * shown(2) + n / 360 * 2 * PI * shown(2) - shown(1), 1, 359)[0] / 360 * PI * shown(2) ** 2' }
  - id: cone-height-as-slant
    title: 已知圆锥的高求侧面积
    aliases: [圆锥的母线, 圆锥侧面积]
    problem: 圆锥的底面半径是 $6$，高是 $8$，求它的侧面积。
    wrongWork: $S=\pi rl=\pi\times6\times8=48\pi$。
    wrongAnswer: $48\pi$
    errorAnalysis: 圆柱的母线等于高，圆锥的母线却比高长。侧面展开后扇形的半径是母线，高在圆锥内部，不在侧面上。
    correctSolution: |-
      母线长为 $\sqrt{6^2+8^2}=10$。
      侧面积为 $\pi\times6\times10=60\pi$。
    answer: $60\pi$
    points: [cone-lateral-net]
    check: { value: '2 * PI * shown(1) * dist([shown(1), 0], [0, shown(2)]) / 2' }
  - id: cone-base-from-sector-area
    title: 扇形围成圆锥时什么量不变
    aliases: [圆锥的侧面展开图, 求底面半径]
    problem: 用半径为 $12$、圆心角为 $90^\circ$ 的扇形纸片围成圆锥的侧面（不计接缝），求底面半径。
    wrongWork: 扇形面积是 $36\pi$，由 $\pi r^2=36\pi$，得 $r=6$。
    wrongAnswer: $6$
    errorAnalysis: 纸片变成的是侧面，不是底面，所以扇形面积不等于底面积。与底面有关的等量关系是：扇形的弧围成了底面的圆周。
    correctSolution: |-
      扇形的弧长为 $\frac{90\pi\times12}{180}=6\pi$。
      由 $2\pi r=6\pi$，得 $r=3$。
    answer: $3$
    points: [cone-lateral-net]
    check: { value: 'roots(r => PI * r * shown(1) - shown(2) / 360 * PI * shown(1) ** 2, 0.1, 12)' }
  - id: shaded-region-is-not-a-sector
    title: 顶点不在圆心的“扇形”
    aliases: [阴影面积, 假扇形]
    problem: 如图，$AB$ 是半圆 $O$ 的直径，$AB=4$，$\angle BAC=30^\circ$。求 $AB$，$AC$ 与 $\overarc{BC}$ 围成的阴影部分的面积。
    figure:
      about: 半圆中，直径 AB、弦 AC 与弧 BC 围成阴影，角 BAC 等于 30 度
      points: { O: [0, 0], A: [-2, 0], B: [2, 0], C: 'polar(O, 2, 60)' }
      draw:
        - polygon A B (1.98,0.3) (1.91,0.59) (1.8,0.87) (1.65,1.13) (1.47,1.36) (1.25,1.56) C shaded
        - arc O B A
        - angle B A C "30^\circ"
        - dot O
    wrongWork: 阴影是半径为 $4$、圆心角为 $30^\circ$ 的扇形，面积是 $\frac{30\pi\times4^2}{360}=\frac{4\pi}{3}$。
    wrongAnswer: $\frac{4\pi}{3}$
    errorAnalysis: 这段弧的圆心是 $O$，不是 $A$，$AB$ 与 $AC$ 也不相等，阴影不是扇形。见到弧，先把它的两端与真正的圆心连起来。
    correctSolution: |-
      连接 $OC$，则 $\angle BOC=2\angle BAC=60^\circ$。
      扇形 $BOC$ 的面积是 $\frac{60\pi\times2^2}{360}=\frac{2\pi}{3}$。
      $\triangle BOC$ 是等边三角形，所以点 $C$ 到 $AB$ 的距离是 $\sqrt{2^2-1^2}=\sqrt{3}$，
      $S_{\triangle AOC}=\frac{1}{2}\times2\times\sqrt{3}=\sqrt{3}$。
      阴影面积是两者之和。
    answer: $\frac{2\pi}{3}+\sqrt{3}$
    points: [finding-shaded-areas, sector-area]
    check: { where: 'shown(3) && shown(4)', value: 'area(A, ...range(0, 600).map(i => rotate(B, O, angle(B, O, C) * i / 600)))', within: 0.0001 }
  - id: overlap-of-two-sectors
    title: 两个扇形重叠部分的面积
    aliases: [阴影面积, 叶形面积, 容斥]
    problem: 如图，正方形的边长是 $4$。分别以一组相对的顶点为圆心、边长为半径，在正方形内画弧，求两弧之间阴影部分的面积。
    figure:
      about: 正方形内两段四分之一圆弧围成一片叶形阴影
      draw:
        - polygon (4,0) (3.95,0.63) (3.8,1.24) (3.56,1.82) (3.24,2.35) (2.83,2.83) (2.35,3.24) (1.82,3.56) (1.24,3.8) (0.63,3.95) (0,4) (0.05,3.37) (0.2,2.76) (0.44,2.18) (0.76,1.65) (1.17,1.17) (1.65,0.76) (2.18,0.44) (2.76,0.2) (3.37,0.05) shaded
        - polygon (0,0) (4,0) (4,4) (0,4)
        - length (0,0) (4,0) "4"
    wrongWork: 用扇形减去三角形：$\frac{90\pi\times4^2}{360}-\frac{1}{2}\times4\times4=4\pi-8$。
    wrongAnswer: $4\pi-8$
    errorAnalysis: 扇形减去三角形只得到一个弓形，而阴影被对角线分成了两个弓形。列式前先在图上指出每一项是哪一块。
    correctSolution: |-
      连接两弧的公共端点，阴影被分成两个全等的弓形。
      每个弓形的面积是 $\frac{90\pi\times4^2}{360}-\frac{1}{2}\times4\times4=4\pi-8$。
      阴影面积是 $2(4\pi-8)=8\pi-16$。
    answer: $8\pi-16$
    points: [finding-shaded-areas, circular-segment-and-shaded-area]
    check: { value: '2 * (PI * shown(1) ** 2 / 4) - shown(1) ** 2' }
  - id: swept-area-of-a-segment
    title: 线段旋转时扫过的面积
    aliases: [阴影面积, 扫过的面积, 扇环]
    problem: 点 $B$ 在线段 $OA$ 上，$OA=6$，$OB=2$。把 $OA$ 绕点 $O$ 旋转 $90^\circ$，求线段 $AB$ 扫过的面积。
    wrongWork: $AB=4$，扫过的面积是 $\frac{90\pi\times4^2}{360}=4\pi$。
    wrongAnswer: $4\pi$
    errorAnalysis: 线段绕自己的端点转，扫过的才是扇形。这里两个端点各画出一条以 $O$ 为圆心的弧，扫过的是两个扇形之差，而平方的差不等于差的平方。
    correctSolution: |-
      用大扇形减去小扇形：
      $\frac{90\pi\times6^2}{360}-\frac{90\pi\times2^2}{360}=8\pi$。
    solutionFigure:
      about: 线段 AB 绕点 O 旋转 90 度，扫过两条同心圆弧之间的部分
      points: { O: [0, 0], A: [6, 0], B: [2, 0] }
      draw:
        - polygon B A (5.93,0.94) (5.71,1.85) (5.35,2.72) (4.85,3.53) (4.24,4.24) (3.53,4.85) (2.72,5.35) (1.85,5.71) (0.94,5.93) (0,6) (0,2) (0.31,1.98) (0.62,1.9) (0.91,1.78) (1.18,1.62) (1.41,1.41) (1.62,1.18) (1.78,0.91) (1.9,0.62) (1.98,0.31) shaded
        - segment B O (0,2) dashed
        - segment A B accent
        - right B O (0,2)
    answer: $8\pi$
    points: [finding-shaded-areas]
    check: { let: { O: '[0, 0]', A: '[6, 0]', B: '[2, 0]' }, where: 'shown(3) && shown(4)', value: 'dist(A, B) * 2 * PI * dist(O, mid(A, B)) * shown(7) / 360' }
  - id: hidden-circle-nearest-point
    title: 隐圆上离定点最近的位置
    aliases: [隐圆, 点圆最值, 定弦定角]
    problem: 如图，正方形 $ABCD$ 的边长是 $4$，点 $P$ 在正方形内，$\angle APB=90^\circ$。求 $CP$ 的最小值。
    figure:
      about: 正方形 ABCD 内有一点 P，角 APB 是直角
      points: { A: [0, 0], B: [4, 0], C: [4, 4], D: [0, 4], P: 'polar([2, 0], 2, 115)' }
      draw: [polygon A B C D, segment A P B, segment P C accent, right A P B]
    wrongWork: 点 $P$ 在正方形的中心时最高，离点 $C$ 最近，$CP=2\sqrt{2}$。
    wrongAnswer: $2\sqrt{2}$
    errorAnalysis: 凭感觉挑了一个特殊位置。点 $P$ 在以 $AB$ 为直径的半圆上，最近点在点 $C$ 与圆心的连线上，不是半圆的最高点。
    correctSolution: |-
      取 $AB$ 的中点 $O$，则 $OP=\frac{1}{2}AB=2$。
      $OC=\sqrt{2^2+4^2}=2\sqrt{5}$。
      点 $P$ 在线段 $OC$ 上时 $CP$ 最短，是 $2\sqrt{5}-2$。
    answer: $2\sqrt{5}-2$
    points: [hidden-circles]
    check: { where: 'shown(4) && near(dist(A, B), shown(2))', value: 'min(...range(1, 1799).map(i => dist(C, polar(mid(A, B), shown(2) / 2, i / 10))))', within: 0.0001 }
  - id: concyclic-centre-mistaken
    title: 三条相等的线段藏着一个圆
    aliases: [隐圆, 定点定长, 辅助圆]
    problem: 如图，$AB=AC=AD$，$\angle BAC=50^\circ$，求 $\angle BDC$。
    figure:
      about: 从点 A 出发的三条线段 AB、AC、AD 相等，角 BAC 等于 50 度
      points: { A: [0, 0], B: 'polar(A, 4, 215)', C: 'polar(A, 4, 265)', D: 'polar(A, 4, 345)' }
      draw: [polygon A B C D, segment A C, segment B D accent, angle B A C "50^\circ"]
    wrongWork: 两个角都对着 $BC$，由四点共圆，$\angle BDC=\angle BAC=50^\circ$。
    wrongAnswer: $50^\circ$
    errorAnalysis: 四点共圆没有根据。共圆的是 $B$，$C$，$D$ 三点，点 $A$ 是圆心，所以 $\angle BAC$ 是圆心角，不是圆周角。
    correctSolution: |-
      $\because AB=AC=AD$，
      $\therefore$ 点 $B$，$C$，$D$ 在以 $A$ 为圆心的圆上。
      $\therefore\angle BDC=\frac{1}{2}\angle BAC=25^\circ$（圆周角定理）。
    answer: $25^\circ$
    points: [four-concyclic-points, hidden-circles]
    check: { where: 'shown(1) && shown(2)', value: 'angle(B, D, C)' }
  - id: point-distance-is-not-line-distance
    title: 直线上一点到圆心的距离等于半径
    aliases: [直线与圆的位置关系, 公共点个数]
    problem: 圆的半径为 $3$，一条直线上有一点到圆心的距离是 $3$。这条直线与圆有几个公共点？
    wrongWork: $d=r=3$，直线与圆相切，有 $1$ 个公共点。
    wrongAnswer: $1$ 个
    errorAnalysis: $d$ 是圆心到直线的垂线段的长，已知的这一点不一定是垂足。条件只说明直线经过圆上的一点。
    correctSolution: |-
      由垂线段最短，圆心到直线的距离 $d\le3$。
      这一点是垂足时，$d=3$，直线与圆相切，有 $1$ 个公共点。
      这一点不是垂足时，$d<3$，直线与圆相交，有 $2$ 个公共点。
    answer: $1$ 个或 $2$ 个
    points: [line-and-circle-position]
    check: { value: 'range(0, 179).map(t => near(dist([0, 0], foot([0, 0], [shown(2), 0], polar([shown(2), 0], 1, t))), shown(1)) ? 1 : 2).filter((n, i, all) => all.indexOf(n) === i)' }
  - id: moving-circle-touches-twice
    title: 移动的圆何时与直线相切
    aliases: [动圆相切, 圆的平移]
    problem: 一个半径为 $2$ 的圆，圆心在点 $(-5,0)$。把它沿 $x$ 轴向右平移，平移多少个单位长度时它与 $y$ 轴相切？
    wrongWork: 圆心移到 $(-2,0)$ 时相切，平移了 $3$ 个单位长度。
    wrongAnswer: $3$
    errorAnalysis: 只想到圆刚碰到直线的时刻。圆穿过直线、即将离开时，圆心到直线的距离又一次等于半径。
    correctSolution: |-
      相切时圆心到 $y$ 轴的距离是 $2$，圆心为 $(-2,0)$ 或 $(2,0)$。
      平移的距离分别是 $5-2=3$ 和 $5+2=7$。
    answer: $3$ 或 $7$
    points: [line-and-circle-position]
    check: { value: 'roots(t => abs(shown(2)[0] + t) - shown(1), 0, 20)' }
  - id: tangent-right-angle-misplaced
    title: 切线问题中的直角在哪里
    aliases: [切线的性质, 切线长]
    problem: 如图，$PA$ 与 $\odot O$ 相切于点 $A$，半径为 $3$，$OP=4$，求 $PA$。
    figure:
      about: PA 与圆 O 相切于点 A
      points: { O: [0, 0], P: [4, 0], A: 'apex(O, P, 3, sqrt(7))' }
      draw: [circle O A, segment O P, ray P A accent, dot O A]
      facts: [OA \perp PA]
    wrongWork: 连接 $OA$，由勾股定理，$PA=\sqrt{3^2+4^2}=5$。
    wrongAnswer: $5$
    errorAnalysis: 切线垂直于过切点的半径，直角在切点 $A$ 处，不在圆心处。$OP$ 是斜边，$PA$ 一定比它短。
    correctSolution: |-
      连接 $OA$，则 $OA\perp PA$，$OP$ 是斜边。
      $PA=\sqrt{4^2-3^2}=\sqrt7$。
    answer: $\sqrt7$
    points: [tangent-property]
    check: { where: 'shown(5)', value: 'dist(P, A)' }
  - id: tangent-proof-assumes-contact
    title: 证明切线时辅助线怎样作
    aliases: [切线的判定, 作垂直证半径, 循环论证]
    problem: 如图，点 $O$ 在 $\angle APB$ 的平分线上，$\odot O$ 与 $PA$ 相切于点 $C$。求证：$PB$ 与 $\odot O$ 相切。
    figure:
      about: 点 O 在角 APB 的平分线上，圆 O 与 PA 相切于 C
      points: { P: [0, 0], O: [5, 0], A: 'polar(P, 7.5, 26)', B: 'polar(P, 7.5, -26)', C: 'foot(O, P, A)' }
      draw: [segment A P B, segment P O dashed, circle O C accent, dot O C]
    wrongWork: 设 $PB$ 与圆的切点为 $D$，连接 $OD$，则 $OD\perp PB$，所以 $PB$ 是切线。
    wrongAnswer: 连接圆心和切点，得到垂直
    errorAnalysis: 说“切点”就已经承认了相切，这是用结论证明结论。题目没有给出 $PB$ 与圆的公共点，应当先作垂直，再证垂线段等于半径。
    correctSolution: |-
      连接 $OC$，过点 $O$ 作 $OD\perp PB$，垂足为 $D$。
      $\because PA$ 与 $\odot O$ 相切于点 $C$，
      $\therefore OC\perp PA$（切线的性质定理）。
      又 $\because PO$ 平分 $\angle APB$，$OD\perp PB$，
      $\therefore OD=OC$（角平分线的性质）。
      $\therefore$ 圆心到 $PB$ 的距离等于半径，$PB$ 与 $\odot O$ 相切。
    solutionFigure:
      about: OC 垂直于 PA，OD 垂直于 PB，OD 等于 OC
      points: { P: [0, 0], O: [5, 0], A: 'polar(P, 7.5, 26)', B: 'polar(P, 7.5, -26)', C: 'foot(O, P, A)', D: 'foot(O, P, B)' }
      draw: [segment A P B, segment P O thin, circle O C accent, segment C O D dashed, right O C P, right O D P, dot O]
    answer: 作垂线段，证明它等于半径
    points: [tangent-test]
  - id: incentre-taken-for-circumcentre
    title: 与内心有关的角
    aliases: [内心与外心, 内切圆]
    problem: 如图，点 $I$ 是 $\triangle ABC$ 的内心，$\angle A=50^\circ$，求 $\angle BIC$。
    figure:
      about: 三角形 ABC 的内心为 I，角 A 等于 50 度
      points: { B: [0, 0], C: [6, 0], A: 'meet(B, polar(B, 1, 72), C, polar(C, 1, 122))', I: 'incentre(A, B, C)' }
      draw: [polygon A B C, segment B I C accent, angle B A C "50^\circ"]
    wrongWork: 圆心角是圆周角的 $2$ 倍，所以 $\angle BIC=100^\circ$。
    wrongAnswer: $100^\circ$
    errorAnalysis: 把内心当成了外心。三个顶点不在内切圆上，$\angle A$ 不是它的圆周角。内心提供的条件是角平分线。
    correctSolution: |-
      $\angle ABC+\angle ACB=130^\circ$。
      $BI$，$CI$ 是角平分线，所以 $\angle IBC+\angle ICB=65^\circ$。
      $\angle BIC=180^\circ-65^\circ=115^\circ$。
    answer: $115^\circ$
    points: [incircle-and-incentre]
    check: { where: 'shown(3)', value: 'angle(B, I, C)' }
  - id: right-inradius-formula-misused
    title: 已知三边求内切圆的半径
    aliases: [等腰三角形的内切圆, 内切圆半径公式, 面积法]
    problem: 三角形的三边长为 $10$，$10$，$12$，求内切圆的半径。
    wrongWork: $r=\frac{a+b-c}{2}=\frac{10+10-12}{2}=4$。
    wrongAnswer: $4$
    errorAnalysis: 这个式子只适用于直角三角形，而 $10^2+10^2\ne12^2$。一般的三角形要用面积法。
    correctSolution: |-
      底边上的高为 $\sqrt{10^2-6^2}=8$，面积为 $48$。
      由 $\frac12\times(10+10+12)r=48$，得 $r=3$。
    answer: $3$
    points: [inradius]
    check: { value: 'incentre([0, 0], [shown(3), 0], apex([0, 0], [shown(3), 0], shown(1), shown(2)))[1]' }
  - id: apothem-taken-for-radius
    title: 正六边形螺帽的边长
    aliases: [边心距, 扳手开口, 正多边形的半径]
    problem: 一个正六边形螺帽，两条平行的对边相距 $12$ 毫米，求它的边长。
    wrongWork: 半径是 $12\div2=6$ 毫米，正六边形的边长等于半径，所以是 $6$ 毫米。
    wrongAnswer: $6$ 毫米
    errorAnalysis: 对边距离的一半是边心距；相对顶点距离的一半才是半径。与边长相等的是半径。
    correctSolution: |-
      边心距为 $6$ 毫米。设边长为 $a$ 毫米，则半径也是 $a$ 毫米。
      由勾股定理，$a^2=6^2+\left(\frac a2\right)^2$。
      得 $a^2=48$，所以 $a=4\sqrt3$。
    answer: $4\sqrt3$ 毫米
    points: [regular-polygon-and-circle]
    check: { value: 'shown(1) * dist([1, 0], polar([0, 0], 1, 60)) / dist(polar([0, 0], 1, 60), polar([0, 0], 1, -60))' }
  - id: circle-meets-segment-once
    title: 圆与线段只有一个公共点
    aliases: [圆与斜边, 线段与直线, 相切漏解]
    problem: 直角三角形的两条直角边长是 $6$ 和 $8$。以直角顶点为圆心、$r$ 为半径的圆与斜边只有一个公共点，求 $r$ 的取值范围。
    wrongWork: 只有一个公共点就是相切，$r$ 等于斜边上的高，$r=4.8$。
    wrongAnswer: $r=4.8$
    errorAnalysis: 斜边是线段。圆与它所在的直线相交时，可能有一个交点落在线段外，这时也只有一个公共点。
    correctSolution: |-
      斜边长是 $10$，斜边上的高是 $\frac{6\times8}{10}=4.8$，这时圆与斜边相切。
      半径超过 $6$，斜边较近的端点就进入圆内，只剩一个公共点。
      半径超过 $8$，整条斜边都在圆内，没有公共点。
    answer: $r=4.8$ 或 $6<r\le8$
    points: [line-and-circle-position]
    check: { solves: 'near(r, dist([0, 0], foot([0, 0], [shown(1), 0], [0, shown(2)]))) || (r > shown(1) && r <= shown(2))', for: r }
  - id: incircle-radius-to-bisector-foot
    title: 作内切圆时怎样定半径
    aliases: [尺规作图, 作三角形的内切圆]
    problem: 如图，已作出 $\triangle ABC$ 的两条角平分线 $AD$，$BE$，交于点 $I$。接下来怎样作出内切圆？
    figure:
      about: 三角形 ABC 的角平分线 AD 和 BE 交于点 I
      points: { B: [0, 0], C: [8, 0], A: [0.8, 4.4], I: 'incentre(A, B, C)', D: 'meet(A, I, B, C)', E: 'meet(B, I, A, C)' }
      draw: [polygon A B C, segment A D thin, segment B E thin, dot I]
    wrongWork: 点 $D$ 在边 $BC$ 上，所以以 $I$ 为圆心、$ID$ 为半径作圆。
    wrongAnswer: 以 $ID$ 为半径作圆
    errorAnalysis: 半径是圆心到边的距离，要用垂线段。只有 $AB=AC$ 时角平分线 $AD$ 才垂直于 $BC$，否则 $ID$ 比半径长，作出的圆与三边都相交。
    correctSolution: |-
      用尺规过点 $I$ 作 $BC$ 的垂线，垂足为 $H$。
      以 $I$ 为圆心、$IH$ 为半径作圆。
      $\because$ 点 $I$ 到三边的距离都等于 $IH$（角平分线的性质），
      $\therefore$ 这个圆与三边都相切。
    solutionFigure:
      about: IH 垂直于 BC，以 IH 为半径的圆内切于三角形，切点 H 与点 D 不重合
      points: { B: [0, 0], C: [8, 0], A: [0.8, 4.4], I: 'incentre(A, B, C)', D: 'meet(A, I, B, C)', H: 'foot(I, B, C)' }
      draw: [polygon A B C, segment A D thin, circle I H accent, segment I H dashed, right I H B, dot I]
    answer: 先作 $IH\perp BC$ 于点 $H$，以 $IH$ 为半径作圆
    points: [constructing-incircle]
  - id: point-on-either-arc-between-tangents
    title: 两条切线与圆上的一个动点
    aliases: [双切线, 优弧劣弧, 圆周角漏解]
    problem: 从圆外一点引圆的两条切线，夹角是 $50^\circ$，切点是 $A$，$B$。$C$ 是圆上不同于 $A$，$B$ 的一点，求 $\angle ACB$。
    wrongWork: 两条半径的夹角是 $130^\circ$，所以 $\angle ACB=65^\circ$。
    wrongAnswer: $65^\circ$
    errorAnalysis: 题目没有图，也没说点 $C$ 在哪条弧上。习惯把它画在优弧上，就漏掉了劣弧上的情形。
    correctSolution: |-
      切线垂直于过切点的半径，所以两条半径的夹角是 $360^\circ-2\times90^\circ-50^\circ=130^\circ$。
      点 $C$ 在优弧上时，所求的角是 $130^\circ\div2=65^\circ$。
      点 $C$ 在劣弧上时，所求的角是 $180^\circ-65^\circ=115^\circ$。
    answer: $65^\circ$ 或 $115^\circ$
    points: [tangent-property, cyclic-quadrilateral]
    check: { value: '[10, 270].map(t => angle([1, 0], polar([0, 0], 1, t), polar([0, 0], 1, 180 - shown(1))))' }
