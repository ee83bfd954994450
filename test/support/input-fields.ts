import type { Route } from '@batente/domain';

export interface InputField {
  /** From the call's input down, such as ['body', 'items', 0, 'docType']. */
  path: (string | number)[];
  /** Zod's definition of the text or the list. */
  def: { type: 'string' | 'array'; format?: string; checks?: { _zod: { def: Record<string, unknown> } }[] };
}

const WITHOUT_TEXT = ['number', 'boolean', 'enum', 'literal', 'null', 'undefined', 'never', 'transform'];

function fieldsOf({ _zod: { def } }, path: InputField['path']): InputField[] {
  if (WITHOUT_TEXT.includes(def.type)) return [];
  if (def.innerType) return fieldsOf(def.innerType, path);
  switch (def.type) {
    case 'string':
      return [{ path, def }];
    case 'array':
      return [{ path, def }, ...fieldsOf(def.element, [...path, 0])];
    case 'tuple':
      return def.items.flatMap((item, index) => fieldsOf(item, [...path, index]));
    case 'union':
      return def.options.flatMap((option) => fieldsOf(option, path));
    case 'intersection':
      return [def.left, def.right].flatMap((side) => fieldsOf(side, path));
    case 'record':
      return fieldsOf(def.valueType, [...path, 'anyKey']);
    case 'object':
      return Object.entries({ ...def.shape, ...(def.catchall && { anyKey: def.catchall }) }).flatMap(
        ([key, field]) => fieldsOf(field, [...path, key]),
      );
    case 'pipe': {
      // `clearable` only tells blank text from the rest, and leaves the checks to the field behind it.
      const [before, behind] = [fieldsOf(def.in, path), fieldsOf(def.out, path)];
      const checksNothing = before.every((field) => !field.def.format && !field.def.checks?.length);
      return checksNothing && behind.length > 0 ? behind : before;
    }
    default:
      throw new Error(`${path.join('.')} is a z.${def.type}, which could hide text of any length.`);
  }
}

/** Every text and every list that a route takes, however deep. */
export function inputFieldsOf(route: Route) {
  return (['params', 'query', 'body'] as const).flatMap((part) =>
    route[part] && route[part] !== 'file' ? fieldsOf(route[part], [part]) : [],
  );
}

/** A copy of `input` with one value replaced or added. */
export function withValueAt(input, [key, ...rest]: InputField['path'], value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}
