import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Toggle } from '../../controls/Toggle';
import { useWide } from '../../controls/useWide';
import { qrCode } from '../../drawing/qr';
import { Card, Detail, Line, Stack } from '../../Elements';
import { linkTo } from '../../model/community/links';
import { Painting } from '../painter/Painting';
import { Failure } from './Failure';

const Address = styled(Card)`
  padding: 12px;
`;

const Centred = styled.View`
  align-self: center;
`;

function QrCode({ url }: { url: string }) {
  const side = useWide() ? 384 : 264;
  const picture = useMemo(
    () => ({
      width: side,
      height: side,
      shapes: qrCode(url, { x: 0, y: 0 }, side),
    }),
    [url, side],
  );
  return (
    <Centred accessible role="img" aria-label="QR code of the link">
      <Painting picture={picture} />
    </Centred>
  );
}

/** A share link, and the ways to pass it on. */
export function LinkPanel({ title, token }: { title: string; token: string }) {
  const { sharing, webOrigin } = useServices();
  const url = linkTo({ token }, webOrigin);
  const [showsCode, setShowsCode] = useState(false);
  const copy = useMutation({ mutationFn: () => sharing.copy(url) });
  const send = useMutation({
    mutationFn: async () => sharing.send?.({ title, url }),
  });
  return (
    <Stack>
      <Address>
        <Detail selectable $tone="ink">
          {url}
        </Detail>
      </Address>
      <Button
        label={copy.isSuccess ? 'Link copied' : 'Copy link'}
        icon={copy.isSuccess ? 'check' : 'content-copy'}
        look="filled"
        aria-live="polite"
        onPress={() => copy.mutate()}
      />
      <Line $wrap>
        {sharing.send && (
          <Button
            grow
            label="Send link"
            icon="share-variant"
            onPress={() => send.mutate()}
          />
        )}
        <Toggle
          grow
          label="QR code"
          icon="qrcode"
          on={showsCode}
          onChange={setShowsCode}
        />
      </Line>
      <Failure error={copy.error ?? send.error} />
      {showsCode && <QrCode url={url} />}
    </Stack>
  );
}
