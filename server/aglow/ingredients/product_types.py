from enum import StrEnum


class ProductType(StrEnum):
    """Declared in the order in which a routine applies them."""

    CLEANSER = "cleanser"
    SHAVING = "shaving"
    MASK = "mask"
    TONER = "toner"
    EXFOLIANT = "exfoliant"
    SERUM = "serum"
    TREATMENT = "treatment"
    PRESCRIPTION = "prescription"
    EYE_CREAM = "eye_cream"
    MOISTURISER = "moisturiser"
    OIL = "oil"
    SUNSCREEN = "sunscreen"
    LIP_BALM = "lip_balm"
    OTHER = "other"


RINSE_OFF_TYPES = frozenset({ProductType.CLEANSER, ProductType.SHAVING})
