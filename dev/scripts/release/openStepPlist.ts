/** A parser for the OpenStep property list format, in which Xcode writes project.pbxproj. */
export type PlistValue = string | PlistValue[] | { [key: string]: PlistValue };

const PUNCTUATION = /^[{}()=;,]$/;

function splitTokens(text: string): string[] {
  const pattern = /\s+|\/\/.*|\/\*[^]*?\*\/|("(?:[^"\\]|\\[^])*"|[\w$./]+|[{}()=;,])/y;
  const tokens: string[] = [];
  while (pattern.lastIndex < text.length) {
    const offset = pattern.lastIndex;
    const match = pattern.exec(text);
    if (!match) {
      throw new SyntaxError(`Unexpected character "${text[offset]}" at offset ${offset}.`);
    }
    if (match[1]) {
      tokens.push(match[1]);
    }
  }
  return tokens;
}

export function parseOpenStepPlist(text: string): PlistValue {
  const tokens = splitTokens(text);

  function acceptToken(expected: string): boolean {
    return tokens[0] === expected && tokens.shift() === expected;
  }

  function expectToken(expected: string): void {
    if (!acceptToken(expected)) {
      throw new SyntaxError(`Expected "${expected}" before: ${tokens.slice(0, 5).join(' ')}`);
    }
  }

  function parseString(): string {
    const token = tokens.shift();
    if (token === undefined || PUNCTUATION.test(token)) {
      throw new SyntaxError(`Expected a string, but found ${token}.`);
    }
    return token.startsWith('"') ? JSON.parse(token) : token;
  }

  function parseDictionary(): PlistValue {
    const dictionary: Record<string, PlistValue> = {};
    while (!acceptToken('}')) {
      const key = parseString();
      if (key in dictionary) {
        throw new SyntaxError(`The key ${key} is repeated.`);
      }
      expectToken('=');
      dictionary[key] = parseValue();
      expectToken(';');
    }
    return dictionary;
  }

  function parseArray(): PlistValue {
    const items: PlistValue[] = [];
    while (!acceptToken(')')) {
      items.push(parseValue());
      expectToken(',');
    }
    return items;
  }

  function parseValue(): PlistValue {
    if (acceptToken('{')) {
      return parseDictionary();
    }
    return acceptToken('(') ? parseArray() : parseString();
  }

  const root = parseValue();
  if (tokens.length > 0) {
    throw new SyntaxError(`Unexpected ${tokens[0]} after the root value.`);
  }
  return root;
}
