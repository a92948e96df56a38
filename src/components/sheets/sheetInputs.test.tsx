import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { TextInput } from 'react-native';

import { useControlledText } from '@/hooks/useControlledText';

import { Overlay, OverlayHost } from './Overlay';

/** Like React Native's TextInput, it commits after every change and then writes `value`. */
function RecordingInput({ onCommit, ...props }) {
  const { value, onChangeText } = useControlledText(props);
  const [eventCount, setEventCount] = useState(0);
  useLayoutEffect(() => {
    if (eventCount > 0) onCommit(value);
  });
  const handleChange = (text) => {
    onChangeText(text);
    setEventCount(eventCount + 1);
  };
  return <TextInput testID="input" value={value} onChangeText={handleChange} />;
}

function Owner({ convertText, onCommit }) {
  const [text, setText] = useState('の');
  return (
    <Overlay>
      <RecordingInput
        value={text}
        onChangeText={(typedText) => setText(convertText(typedText))}
        onCommit={onCommit}
      />
    </Overlay>
  );
}

async function typeInOverlay(text, convertText = (typedText) => typedText) {
  const committedValues = [];
  await render(
    <OverlayHost>
      <Owner convertText={convertText} onCommit={(value) => committedValues.push(value)} />
    </OverlayHost>,
  );
  await fireEvent.changeText(screen.getByTestId('input'), text);
  return committedValues;
}

test('an input in an overlay never returns to its previous text', async () => {
  expect(new Set(await typeInOverlay('のぶ'))).toEqual(new Set(['のぶ']));
});

test('an input in an overlay shows the previous text if its owner rejects the change', async () => {
  expect((await typeInOverlay('のぶ', () => 'の')).at(-1)).toBe('の');
});
