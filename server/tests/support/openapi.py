"""Builds requests for each operation of the OpenAPI document."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode
from uuid import uuid4

from hypothesis import strategies as st

from aglow.app import create_app
from aglow.core.clock import get_now
from dev.dependencies import create_dev_dependencies
from tests.support.odd_values import ODD_VALUES

DOCUMENT = create_app(create_dev_dependencies()).openapi()

ANY_TEXT = st.text(st.characters(exclude_categories=()))
ANY_JSON = st.recursive(
    st.sampled_from(ODD_VALUES) | ANY_TEXT | st.integers() | st.floats(),
    lambda values: st.lists(values) | st.dictionaries(ANY_TEXT, values),
    max_leaves=5,
)
ANY_DATE_TIME = st.builds(
    "{}{}{:02}:{:02}".format,
    st.datetimes().map(lambda value: value.isoformat()),
    st.sampled_from("+-"),
    st.integers(0, 23),
    st.integers(0, 59),
)


def encode_text(value):
    return (value if isinstance(value, str) else json.dumps(value)).encode(errors="surrogatepass")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    media_type: str | None
    # One object schema for the whole request: a property for each parameter, and `body`.
    schema: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def send(self, client, headers, values):
        parameters = {name: encode_text(value) for name, value in values.items() if name != "body"}
        path = self.path.format_map({name: quote(text, "") for name, text in parameters.items()})
        url = f"{path}?{urlencode(parameters)}"
        if "body" not in values:
            return client.request(self.method, url, headers=headers)
        if self.media_type == "multipart/form-data":
            parts = {name: create_part(value) for name, value in values["body"].items()}
            return client.request(self.method, url, headers=headers, files=parts)
        headers = headers | {"Content-Type": self.media_type}
        return client.request(self.method, url, headers=headers, content=json.dumps(values["body"]))


def create_part(value):
    return ("photo.jpg", value) if isinstance(value, bytes) else (None, encode_text(value))


def list_operations():
    operations = []
    for path, definitions in DOCUMENT["paths"].items():
        for method, definition in definitions.items():
            properties = {item["name"]: item["schema"] for item in definition.get("parameters", [])}
            media_type = None
            if "requestBody" in definition:
                [(media_type, content)] = definition["requestBody"]["content"].items()
                properties["body"] = content["schema"]
            schema = {"type": "object", "properties": properties}
            operations.append(Operation(method.upper(), path, media_type, schema))
    return operations


def resolve_schema(schema):
    """Follow a reference, and take the first branch of a nullable type or a union."""
    if branches := schema.get("anyOf") or schema.get("oneOf"):
        return resolve_schema(branches[0])
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def create_valid_value(schema, known_values, name=None):
    """`known_values` maps a property name to a value that the server accepts, such as a real id."""
    schema = resolve_schema(schema)
    if name in known_values:
        return known_values[name]
    match schema:
        case {"properties": properties}:
            return {
                key: create_valid_value(item, known_values, key) for key, item in properties.items()
            }
        case {"items": item}:
            return [create_valid_value(item, known_values)]
        case {"enum": [value, *_]} | {"default": value} | {"const": value}:
            return value
        case {"format": "uuid"}:
            return str(uuid4())
        case {"format": "date"}:
            return get_now().date().isoformat()
        case {"format": "date-time"}:
            return get_now().isoformat()
        case {"type": "boolean"}:
            return True
    return "some text"


def list_fields(schema, location=()):
    """Return the (location, schema) of every field. A location is a tuple of keys and indices."""
    schema = resolve_schema(schema)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    fields = [(location, schema)] if location and location != ("body",) else []
    for key, child in children.items():
        fields += list_fields(child, (*location, key))
    return fields


def replace_field(container, location, value):
    key, *rest = location
    container[key] = replace_field(container[key], rest, value) if rest else value
    return container


def create_field_strategy(schema):
    """Mostly values of the field's own type, since those pass validation and reach the route."""
    match schema:
        case {"format": "date-time"}:
            return ANY_DATE_TIME | ANY_JSON
        case {"format": "email"}:
            return st.emails() | st.builds("{}@example.com".format, ANY_TEXT) | ANY_JSON
        case {"pattern": pattern}:
            return st.from_regex(pattern, fullmatch=True) | ANY_JSON
        case {"type": "string"}:
            return ANY_TEXT | ANY_JSON
    return ANY_JSON
