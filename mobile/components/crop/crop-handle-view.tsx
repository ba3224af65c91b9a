import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CORNER_DIRECTIONS, type CropDrag, type CropHandle } from '@/lib/crop';
import { toAbsoluteLayout, type Rectangle } from '@/lib/geometry';

/** The distance in points that one screen reader action moves a handle. */
const ACTION_STEP = 12;

const HANDLE_LABELS: Record<CropHandle, string> = {
  area: 'Crop area',
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomLeft: 'Bottom left corner',
  bottomRight: 'Bottom right corner',
};

const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];

function listActions(handle: CropHandle): typeof MOVE_ACTIONS {
  if (handle === 'area') return MOVE_ACTIONS;
  const { x, y } = CORNER_DIRECTIONS[handle];
  return [
    { name: 'increment', label: 'Move outward', x, y },
    { name: 'decrement', label: 'Move inward', x: -x, y: -y },
    ...MOVE_ACTIONS,
  ];
}

interface CropHandleViewProps {
  handle: CropHandle;
  bounds: Rectangle;
  /** The spoken description of the current crop. */
  valueText: string;
  /** Both callbacks receive the offset since the start of the drag. */
  onDragUpdate: (drag: CropDrag) => void;
  onDragEnd: (drag: CropDrag) => void;
}

/** An invisible drag target. Screen readers move it with accessibility actions. */
export function CropHandleView({
  handle,
  bounds,
  valueText,
  onDragUpdate,
  onDragEnd,
}: CropHandleViewProps): ReactElement {
  const actions = listActions(handle);
  const panGesture = Gesture.Pan()
    .withTestId(`crop-${handle}`)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX: x, translationY: y }) => onDragUpdate({ handle, offset: { x, y } }))
    .onEnd(({ translationX: x, translationY: y }) => onDragEnd({ handle, offset: { x, y } }));

  function performAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) {
      onDragEnd({ handle, offset: { x: action.x * ACTION_STEP, y: action.y * ACTION_STEP } });
    }
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole={handle === 'area' ? 'image' : 'adjustable'}
        accessibilityLabel={HANDLE_LABELS[handle]}
        aria-valuetext={valueText}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        style={toAbsoluteLayout(bounds)}
      />
    </GestureDetector>
  );
}
