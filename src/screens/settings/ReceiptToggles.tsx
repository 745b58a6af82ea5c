// The three switches for what the receipt carries.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LocateFixedIcon, MapPinIcon, SignatureIcon } from '../../components/icons';
import { ToggleRow } from '../../components/ToggleRow';
import type { ReceiptOptions } from '../../domain/settings';
import type { UpdateSetting } from './useSettings';

const OPTIONS = [
  { name: 'printGps', icon: LocateFixedIcon },
  { name: 'printAddress', icon: MapPinIcon },
  { name: 'printSignature', icon: SignatureIcon },
] as const;

interface Props {
  options: ReceiptOptions;
  onChange: UpdateSetting;
  /** Further rows of the same card. */
  children?: ReactNode;
}

export function ReceiptToggles({ options, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      {OPTIONS.map(({ name, icon }) => (
        <ToggleRow
          key={name}
          icon={icon}
          title={t(`settings.${name}`)}
          isOn={options[name]}
          onChange={isOn => onChange(name, isOn)}
        />
      ))}
      {children}
    </Card>
  );
}
