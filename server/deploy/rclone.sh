# Source this file to give rclone's `:s3:` remote the server's storage settings.
export RCLONE_S3_PROVIDER=Other
export RCLONE_S3_ENDPOINT="$S3_ENDPOINT_URL"
export RCLONE_S3_REGION="${S3_REGION:-us-east-1}"
export RCLONE_S3_ACCESS_KEY_ID="$S3_ACCESS_KEY_ID"
export RCLONE_S3_SECRET_ACCESS_KEY="$S3_SECRET_ACCESS_KEY"
export RCLONE_S3_NO_CHECK_BUCKET=true
