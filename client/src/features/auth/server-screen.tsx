import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';

import { createServerUrlSchema } from '../../data/server-url';
import { useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/navigation';
import { EntryScreen } from './entry-screen';
import { SubmitSection } from './fields';
import { parseJoinCode } from './navigation';
import { useServerChange } from './use-server-change';

function ServerForm({ link }: { link: string }): ReactNode {
  const { canChangeServer, allowsHttp } = useDependencies();
  const { serverUrl } = useSession().connection;
  const changeServer = useServerChange();
  const addressSchema = createServerUrlSchema(allowsHttp);
  const needsNoChange = !canChangeServer || addressSchema.safeParse(link).data === serverUrl;
  const [acceptedAddress, setAcceptedAddress] = useState(needsNoChange ? link : undefined);
  const form = useForm({
    initialValues: { address: link || serverUrl },
    schema: z.object({ address: addressSchema }),
    async onSubmit(body, values) {
      if (await changeServer(body.address)) setAcceptedAddress(values.address);
    },
  });

  if (acceptedAddress !== undefined) {
    const code = parseJoinCode(acceptedAddress);
    return <Redirect href={code ? `/join?code=${code}` : '/'} />;
  }
  return (
    <EntryScreen
      role="main"
      title="Your school's server"
      description="Enter its address, or paste the join link from your administrator."
    >
      <TextField
        form={form}
        name="address"
        label="Server address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitSection form={form} label="Continue" />
      {serverUrl !== '' && <Button mode="text" label="Keep the current server" onPress={navigateBack} />}
    </EntryScreen>
  );
}

/** Sets the phone app's server. The URL parameters `origin` and `code` are the parts of a join link. */
export function ServerScreen(): ReactNode {
  const { origin, code } = useLocalSearchParams<{ origin?: string; code?: string }>();
  const link = origin && code ? `${origin}/join?code=${code}` : String(origin ?? '');
  return <ServerForm key={link} link={link} />;
}
