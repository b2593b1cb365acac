//go:build resilience

package resilience_test

import (
	"net/http"
	"os"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/mail"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

const adminEmail = "maya@example.com"

// deployment is one instance with its four services, and a company that holds a sample job.
type deployment struct {
	t              *testing.T
	postgres       *postgresServer
	redis          *redisServer
	smtp           *smtpServer
	s3             *s3Server
	encryptionKeys string
	server         *instance
	admin          *apitest.Client
	job            *testkit.SampleJob
}

// startDeployment also marks the test as parallel, since deployments share nothing.
func startDeployment(t *testing.T) *deployment {
	t.Parallel()
	d := &deployment{
		t: t, postgres: startPostgres(t), redis: startRedis(t), smtp: startSMTP(t), s3: startS3(t), encryptionKeys: testkit.EncryptionKey,
	}
	d.server = d.startInstance()
	d.admin = d.server.SetUpCompany(adminEmail)
	d.job = d.admin.AddSampleJob()
	return d
}

// buildCommand inherits no variable, so the binary reaches only the deployment's own services.
func (d *deployment) buildCommand(name string) *exec.Cmd {
	command := exec.Command(binaryPath, name)
	command.Env = []string{
		"DATABASE_URL=" + d.postgres.buildURL(), "REDIS_URL=redis://" + buildAddress(d.redis.port),
		"SMTP_URL=smtp://" + d.smtp.address, "MAIL_FROM=Sunwright <no-reply@example.com>",
		"JWT_SECRET=test-only-secret-0123456789abcdef", "ENCRYPTION_KEYS=" + d.encryptionKeys,
		"S3_BUCKET=" + bucketName, "AWS_ENDPOINT_URL_S3=" + d.s3.url, "AWS_REGION=us-east-1",
		"AWS_ACCESS_KEY_ID=test", "AWS_SECRET_ACCESS_KEY=test", "AWS_EC2_METADATA_DISABLED=true",
		"AWS_CONFIG_FILE=" + os.DevNull, "AWS_SHARED_CREDENTIALS_FILE=" + os.DevNull,
	}
	return command
}

func (d *deployment) requestResetMail() {
	d.server.Post("/auth/reset-request", api.ResetRequest{Email: adminEmail}).RequireStatus(http.StatusNoContent)
}

// waitForMail returns the admin's messages once there is one and the outbox is empty, so that no other can follow.
func (d *deployment) waitForMail() []mail.Message {
	d.t.Helper()
	waitUntil(d.t, func() bool { return len(d.smtp.ListMessages(adminEmail)) > 0 })
	d.waitForQuery("SELECT NOT EXISTS (SELECT FROM outbox)")
	return d.smtp.ListMessages(adminEmail)
}

// waitForQuery waits until query selects true.
func (d *deployment) waitForQuery(query string) {
	d.t.Helper()
	connection := d.postgres.openConnection()
	waitUntil(d.t, func() bool { return testkit.QueryColumn[bool](d.t, connection, query)[0] })
}

// instance is a sunwright process that keeps its address across restarts. Its embedded Client sends no token.
type instance struct {
	*apitest.Client
	deployment *deployment
	address    string
	process    *process
}

func (d *deployment) startInstance() *instance {
	address := buildAddress(allocatePort(d.t))
	server := &instance{Client: apitest.NewClient(d.t, address), deployment: d, address: address}
	server.start()
	return server
}

func (i *instance) start() {
	i.CloseIdleConnections() // They belong to the previous process.
	command := i.deployment.buildCommand("serve")
	command.Env = append(command.Env, "HTTP_ADDR="+i.address)
	i.process = startProcess(i.deployment.t, command, `"listening"`, os.Kill)
}

func (i *instance) kill() { i.process.stop(os.Kill) }

func (i *instance) shutDown() {
	i.process.stop(syscall.SIGTERM)
	require.Zero(i.deployment.t, i.process.command.ProcessState.ExitCode())
}
