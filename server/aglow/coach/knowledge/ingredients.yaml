# For questions about two ingredients. Other names for each are in vocabulary.yaml.

- name: salicylic acid
  active: salicylic_acid
  layer_index: 1
  purpose: clears pores and suits blackheads and oily skin
- name: glycolic acid
  active: strong_acid
  layer_index: 1
  purpose: exfoliates the surface for dullness and texture
- name: lactic acid
  active: strong_acid
  layer_index: 1
  purpose: exfoliates the surface a little more gently
- name: mandelic acid
  active: strong_acid
  layer_index: 1
  purpose: exfoliates the surface slowly
- name: vitamin C
  active: vitamin_c
  layer_index: 2
  purpose: brightens and slowly fades dark marks
- name: hyaluronic acid
  layer_index: 3
  purpose: hydrates dry or tight skin
- name: snail mucin
  layer_index: 3
  purpose: hydrates and softens
- name: niacinamide
  active: niacinamide
  layer_index: 4
  purpose: balances oil and calms redness and marks
- name: peptide serum
  layer_index: 4
  purpose: hydrates and may support firmness
- name: centella
  layer_index: 4
  purpose: soothes irritation
- name: azelaic acid
  active: azelaic_acid
  layer_index: 5
  purpose: calms redness and fades marks
- name: benzoyl peroxide
  active: benzoyl_peroxide
  layer_index: 5
  purpose: reduces the bacteria behind red spots
- name: retinol
  active: retinoid
  layer_index: 5
  purpose: speeds up renewal for lines, texture and marks
- name: ceramide cream
  layer_index: 6
  purpose: supports the skin barrier
