import { STATEMENT } from '@bjnav/core/phrases';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components/ui';
import { renderInApp } from '@/testing/render';
import { useStatementGate } from '../useStatementGate';

it('shows the whole statement before trips until the driver has accepted it once', async () => {
  const start = jest.fn();
  function Start() {
    const gate = useStatementGate();
    return (
      <>
        <Button label="Start" onPress={() => gate.pass(start)} />
        {gate.sheet}
      </>
    );
  }
  await renderInApp(<Start />);
  const press = (label: string) => fireEvent.press(screen.getByText(label));

  press('Start');
  expect(screen.getByTestId('first-trip-statement')).toHaveTextContent(STATEMENT.full.en);
  press('Cancel');
  expect(start).not.toHaveBeenCalled();

  press('Start');
  press('I understand');
  press('Start');
  expect(start).toHaveBeenCalledTimes(2);
});
