"""The array type of the analysis."""

from typing import Any

from numpy.typing import NDArray

# OpenCV's stubs do not track element types, so docstrings state the shapes and units.
Array = NDArray[Any]
