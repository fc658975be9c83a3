import type { ReactElement } from "react"
import { Icon } from "./Icon"
import { Row, type RowProps } from "./Row"
import { Touchable } from "./Touchable"

interface OptionRowProps extends Pick<
  RowProps,
  "title" | "description" | "icon"
> {
  isSelected: boolean
  onSelect(): void
}

export function OptionRow({
  isSelected,
  onSelect,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onSelect}
    >
      <Row
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? "circle-check" : "circle"}
            color={isSelected ? "onPrimaryContainer" : "outline"}
          />
        }
      />
    </Touchable>
  )
}
