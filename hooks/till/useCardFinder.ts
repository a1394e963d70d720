import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput, type TextInputProps } from 'react-native';
import { useMembership } from '@/contexts/AccountContext';
import type { ScanFlow } from '@/lib/scan/flow';
import type { Objection } from '@/lib/scan/reading';
import { isScannerText } from '@/lib/scan/scanner';
import { useKeyBurst } from './useKeyBurst';

const LOOKING = { title: 'Looking it up…', advice: 'You can scan other cards meanwhile.' };

/** Scan's search field, which takes a name, a card code, or a scanner's keys if it has the focus. */
export function useCardFinder(flow: ScanFlow) {
  const { till } = useMembership();
  const ref = useRef<TextInput>(null);
  const edits = useRef(0);
  const [typed, setTyped] = useState('');
  const [typing, setTyping] = useState(false);
  const [answer, setAnswer] = useState<Objection>();

  function edit(text: string) {
    edits.current++;
    setTyped(text);
    setAnswer(undefined);
  }

  const scanned = useKeyBurst((text) => {
    edit('');
    void flow.fromScanner(text);
  });

  function pick(serial: string) {
    edit('');
    flow.open({ serial, typed: true });
  }

  async function submit(text: string) {
    if (isScannerText(till, text)) return scanned.end();
    if (!text.trim()) return;
    const asked = ++edits.current;
    setAnswer(LOOKING);
    const reading = await flow.fromField(text);
    if (asked !== edits.current) return;
    if (reading && 'serial' in reading) pick(reading.serial);
    else setAnswer(reading);
  }

  useEffect(() => {
    const leave = () => ref.current?.blur();
    // The keyboard would cover the sheet or the confirmation.
    const stop = flow.changed.subscribe(leave);
    // Android's back button hides the keyboard but leaves the focus.
    const hidden = Keyboard.addListener('keyboardDidHide', () => Platform.OS === 'android' && leave());
    return () => {
      stop();
      hidden.remove();
    };
  }, [flow]);

  const events = {
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onFocus: () => setTyping(true),
    onBlur: () => setTyping(false),
    onChangeText(text) {
      edit(text);
      scanned.hold(isScannerText(till, text) ? text : '');
    },
    onSubmitEditing: ({ nativeEvent }) => void submit(nativeEvent.text),
  } satisfies TextInputProps;

  return { typed, typing, answer, pick, field: { ...events, ref, value: typed } };
}
