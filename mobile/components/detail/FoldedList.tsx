import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. One more is not worth a button. */
  shown: number;
  renderItem(item: Item, index: number): ReactNode;
}

export function FoldedList<Item>({ items, shown, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [isOpened, setOpened] = useState(false);
  const isFolded = !isOpened && items.length > shown + 1;
  return (
    <>
      {(isFolded ? items.slice(0, shown) : items).map(renderItem)}
      {isFolded && (
        <Button
          kind="quiet"
          label={t('detail.showAll', { count: items.length })}
          onPress={() => setOpened(true)}
        />
      )}
    </>
  );
}
