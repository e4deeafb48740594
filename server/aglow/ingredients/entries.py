"""Splitting the text of a label into entries, each of which should name one ingredient."""

import re
import unicodedata

INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b-\u200f\u2060\ufeff®™©]")
DASH = re.compile("[\u2010-\u2015\u2212]")
HYPHENATED_LINE_BREAK = re.compile(r"(?<=[^\W\d])-\n *(?=[^\W\d])")

# Text that names an ingredient which the product does not contain.
ABSENCE_CLAIM = re.compile(
    r"""
    \b(?: without | (?<!-)free\ (?:from|of) | (?:does\ not|doesn.t)\ contain | contains\ no
        | (?:do\ not|don.t)\ (?:use|mix|combine|layer) | avoid\ (?:using|use) )\b
      (?: \ *:\s* (?:[-•][^\n,:]*(?:\n|$))+               # one bullet per line
        | (?:\ *:\s*)? (?: (?!\b(?:ingredients|aqua|water|but)\b) [^.:?!)\n] )* )
    | \bno\ (?:added\ )?[a-z]+(?:\ (?:acid|palmitate))?
    | \b[a-z]+(?:\ acid)?(?:-free\b|\ free\b(?!\ (?:from|of)))
    """,
    re.IGNORECASE | re.VERBOSE,
)
# Marketing that compares a plant extract with a retinoid.
RETINOID_COMPARISON = re.compile(
    r"""
    \b(?: bio | phyto | plant(?:[-\ ]based)? | botanical | natural | nature.s | vegan
        | (?:alternative|similar|compared)\ to | (?:power|benefits|effects?)\ of | than | unlike
      )[-\ ]?retin(?:ol|oid)s?\b
    | \bretin(?:ol|oid)[-\ ](?:like|alternative|substitute|replacement)\b
    | \b(?: pro-? | (?:(?:rich|high)\ in|source\ of)\ ) \ ?vitamin\ a\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
HEADING = re.compile(
    r"""
    \b(?: (?:(?:in)?active|other|key|full|all)\ )? ingr[eé]dient(?:e?s)?(?:\ list)?\b
    | \b(?: inci | may\ (?:also\ )?contain | peut\ contenir | (?:in)?actives?(?=\ *:) )\b
    | \+\ ?/\ ?- | ±
    """,
    re.IGNORECASE | re.VERBOSE,
)
AMOUNT = re.compile(r"(?<![\d-])\d{1,3}(?:[.,]\d+)? ?%(?: ?w/[wv])?", re.IGNORECASE)
BRACKETED_LIST = re.compile(r"\(([^()]*, [^()]*)\)")
SEPARATOR = re.compile(
    r"""
    (?<!\d), | (?<=\d\d), | ,(?!\ ?\d\ ?-)       # any comma but that of "1,2-Hexanediol"
    | [;:!?•·●▪◦‣|\t、。\[\]] | \(and\) | \n\s*\n
    | (?<!\bno)(?<!\bext)(?<!\bst)(?<!\bc\.i)\.(?=\s|$)
    | (?:^|\n)\ ?(?:-|\d{1,3}[.)]\ )            # a list marker
    | [ ]-[ ]
    """,
    re.IGNORECASE | re.VERBOSE,
)
QUALIFIER = re.compile(r"\(\s*\)|[*†‡°^]|\b(?:certified|organic|usp|nano)\b", re.IGNORECASE)


def split_entries(text: str) -> list[str]:
    """Return the entries in order. An entry keeps its line breaks, which may or may not end it."""
    text = unicodedata.normalize("NFKC", INVISIBLE_CHARACTER.sub("", text))
    text = "\n".join(text.splitlines())
    text = DASH.sub("-", re.sub(" +", " ", text))
    text = text.replace(" * ", ";")
    text = HYPHENATED_LINE_BREAK.sub("", text)
    for pattern in (ABSENCE_CLAIM, HEADING):
        text = pattern.sub(";", text)
    for pattern in (RETINOID_COMPARISON, AMOUNT, QUALIFIER):
        text = pattern.sub(" ", text)
    text = BRACKETED_LIST.sub(r";\1;", text)
    return [entry.strip() for entry in SEPARATOR.split(text) if re.search(r"[^\W\d_]", entry)]
