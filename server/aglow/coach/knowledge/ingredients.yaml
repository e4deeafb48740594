# For questions about two ingredients. Other names for each are in vocabulary.yaml.

- name: salicylic acid
  kind: mild_acid
  layer_index: 1
  purpose: clears pores and suits blackheads and oily skin
- name: glycolic acid
  kind: strong_acid
  layer_index: 1
  purpose: exfoliates the surface for dullness and texture
- name: lactic acid
  kind: strong_acid
  layer_index: 1
  purpose: exfoliates the surface a little more gently
- name: mandelic acid
  kind: strong_acid
  layer_index: 1
  purpose: exfoliates the surface slowly
- name: vitamin C
  kind: vitamin_c
  layer_index: 2
  purpose: brightens and slowly fades dark marks
- name: hyaluronic acid
  kind: gentle
  layer_index: 3
  purpose: hydrates dry or tight skin
- name: snail mucin
  kind: gentle
  layer_index: 3
  purpose: hydrates and softens
- name: niacinamide
  kind: gentle
  layer_index: 4
  purpose: balances oil and calms redness and marks
- name: peptide serum
  kind: gentle
  layer_index: 4
  purpose: hydrates and may support firmness
- name: centella
  kind: gentle
  layer_index: 4
  purpose: soothes irritation
- name: azelaic acid
  kind: mild_acid
  layer_index: 5
  purpose: calms redness and fades marks
- name: benzoyl peroxide
  kind: benzoyl_peroxide
  layer_index: 5
  purpose: reduces the bacteria behind red spots
- name: retinol
  kind: retinoid
  layer_index: 5
  purpose: speeds up renewal for lines, texture and marks
- name: ceramide cream
  kind: gentle
  layer_index: 6
  purpose: supports the skin barrier
