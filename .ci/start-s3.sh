# Sourced by .ci/run. Starts SeaweedFS on loopback until the shell exits, and exports the TEST_S3_* settings.

s3_directory=$(mktemp -d)
micromamba create -y -q -p "$s3_directory/env" -c conda-forge --override-channels seaweedfs=4.18

read -r -a s3_ports < <(node -e '
  const servers = Array.from({ length: 8 }, () => net.createServer().listen(0, "127.0.0.1"));
  Promise.all(servers.map((server) => events.once(server, "listening"))).then(() => {
    console.log(servers.map((server) => server.address().port).join(" "));
    process.exit();
  });')
export TEST_S3_ENDPOINT="http://127.0.0.1:${s3_ports[0]}"
export TEST_S3_ACCESS_KEY_ID=test-access-key TEST_S3_SECRET_ACCESS_KEY=test-secret-key

AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
  "$s3_directory/env/bin/weed" -logdir="$s3_directory" server -dir="$s3_directory" \
  -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=256 -volume.max=100 \
  -s3 -s3.port="${s3_ports[0]}" -s3.port.grpc="${s3_ports[1]}" -s3.port.iceberg=0 \
  -master.port="${s3_ports[2]}" -master.port.grpc="${s3_ports[3]}" \
  -volume.port="${s3_ports[4]}" -volume.port.grpc="${s3_ports[5]}" \
  -filer.port="${s3_ports[6]}" -filer.port.grpc="${s3_ports[7]}" >"$s3_directory/output.log" 2>&1 &
s3_pid=$!
disown
trap 'kill -KILL "$s3_pid"; rm -rf "$s3_directory"' EXIT

# The S3 port opens before the master has a volume server, and writes fail until it can assign a volume.
check_s3_ready() {
  node -e '
    const urls = [process.env.TEST_S3_ENDPOINT, `http://127.0.0.1:${process.argv[1]}/dir/assign`];
    Promise.all(urls.map((url) => fetch(url, { signal: AbortSignal.timeout(10_000) })))
      .then(([, assignment]) => process.exit(assignment.ok ? 0 : 1), () => process.exit(1));' "${s3_ports[2]}"
}

s3_deadline=$((SECONDS + 180))
until check_s3_ready; do
  if [ "$SECONDS" -ge "$s3_deadline" ]; then
    cat "$s3_directory/output.log" >&2
    exit 1
  fi
  sleep 1
done
