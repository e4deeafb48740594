expansions: { u: you, whats: what is }
synonyms:
  moisturiser: [moisturizer, moisturize]
stop_words: [a, an, the, i, is, to]
common_words: []
