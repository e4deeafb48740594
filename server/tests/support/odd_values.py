"""Values that have broken servers before. Each can be written as JSON by `json.dumps`."""

ODD_TEXTS = [
    "",
    " ",
    "\x00",
    "a\x00b@example.com",
    "\ud800",
    "password\udfff@example.com",
    "👩🏽‍🦱 🌸",
    "\u202e\u200b",
    "İßǆﷺ" * 10,
    "İ" * 60 + "@example.com",
    "é@bücher.example.com",
    "a@xn--.com",
    "٠١٢٣٤٥",
    "²³¹⑥½௰",
    "line\r\nBcc: other@example.com",
    "'; SELECT 1; -- %s %(name)s {0} :name",
    "<script>alert(1)</script>",
    "e30.e30.e30",
    # A JWT whose header is 2,100 nested arrays.
    "W1tb" * 700 + ".e30.e30",
    "a" * 5000,
    "9" * 5000,
    "9" * 16 + "_00000000-0000-0000-0000-000000000000",
]
ODD_TIME_ZONES = ["Pacific/Kiritimati", "Etc/GMT+12", "Factory", "Europe", "../UTC", "+05:30"]
ODD_DATES = [
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "0001-01-01T00:00:00-23:59",
    "9999-12-31T23:59:59.999999Z",
    "9999-12-31T23:59:59+23:59",
    "9999-12-31T23:59:59-23:59",
    "0000-01-01T00:00:00Z",
    "2026-01-01T00:00:00+16:00",
    "2016-12-31T23:59:60Z",
    "2027-02-29T00:00:00Z",
    "2026-01-01T00:00:00",
]
ODD_NUMBERS = [0, -1, 0.5, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, float("inf"), float("nan")]
ODD_STRUCTURES = [None, True, [], {}, [None], [[[]]], {"\ud800": "\x00"}]
ODD_VALUES = [*ODD_TEXTS, *ODD_TIME_ZONES, *ODD_DATES, *ODD_NUMBERS, *ODD_STRUCTURES]

MALFORMED_BODIES = [
    b"",
    b"null",
    b'{"text": "unterminated',
    b"\xff\xfe\x00\xd8",
    b'{"text": "\xed\xa0\x80"}',
    b'{"birthYear": ' + b"9" * 10_000 + b"}",
    b"[" * 100_000,
    b"[" * 500 + b"]" * 500,
    b'{"text":' * 20_000 + b"1" + b"}" * 20_000,
    b"email=%ff%00&code=%ed%a0%80&&==",
    b"--b\r\n",
    b"--b\r\n\r\nno headers\r\n--b--",
    b"--b\r\n\x00: \xff\r\n\r\n\r\n--b--",
    b"--b\r\nContent-Disposition: form-data\r\n\r\nno name\r\n--b--",
    b'--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ntruncated',
    b'--b\r\nContent-Disposition: form-data; name="id"; filename="\xff"\r\n\r\n1\r\n--b--',
    b'--b\r\nContent-Disposition: form-data; name="email"; filename="a"\r\n\r\n1\r\n--b--',
    b'--b\r\nContent-Disposition: form-data; name="email"\r\n\r\n\\ud800\xff\r\n--b--',
    b'--b\r\nContent-Disposition: form-data; name="email"\r\n\r\n\\ud800\r\n--b--',
    b"--b\r\nContent-Disposition: form-data; name*=x''%ff; name*0=a\r\n\r\n1\r\n--b--",
    b'--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n1\r\n' * 2000 + b"--b--",
]
CONTENT_TYPES = [
    "",
    "text/plain",
    "application/json",
    "application/json; charset=utf-16",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=b",
    "multipart/form-data; boundary=b; charset=unicode_escape",
    "multipart/form-data; boundary=b; charset=undefined",
    "multipart/form-data; boundary=" + "b" * 1000,
]
