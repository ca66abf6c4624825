export interface KeyPress {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
}

/** Props that answer keys while a view has focus: `onKeys({ ArrowUp: raise })`. Browsers send them. */
export const onKeys = (
  handlers: Partial<Record<string, (press: KeyPress) => void>>,
): object => ({
  onKeyDown(press: KeyPress) {
    const handler = handlers[press.key];
    if (handler) {
      press.preventDefault();
      handler(press);
    }
  },
});
