import {
  createContext,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { View } from 'react-native';

export interface InvalidField {
  name: string;
  viewRef: RefObject<View | null>;
}

/** Lists `field` as invalid until the returned function is called. */
type RegisterInvalidField = (field: InvalidField) => () => void;

export const InvalidFieldContext = createContext<RegisterInvalidField | null>(
  null,
);

/** Returns the fields that show an error, earliest first, and the value of `InvalidFieldContext`. */
export function useInvalidFields(): [InvalidField[], RegisterInvalidField] {
  const [fields, setFields] = useState<InvalidField[]>([]);
  const registerField = useCallback((field: InvalidField) => {
    setFields(current => [...current, field]);
    return () => setFields(current => current.filter(other => other !== field));
  }, []);
  return [fields, registerField];
}

/** Reports an invalid field to the enclosing editor. Returns the ref for the field's view. */
export function useInvalidFieldRef(
  name: string,
  isInvalid: boolean,
): RefObject<View | null> {
  const registerField = useContext(InvalidFieldContext);
  const viewRef = useRef<View>(null);
  useEffect(
    () => (isInvalid ? registerField?.({ name, viewRef }) : undefined),
    [isInvalid, name, registerField],
  );
  return viewRef;
}
