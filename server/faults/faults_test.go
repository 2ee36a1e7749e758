package faults_test

import (
	"net/http"
	"net/url"
	"os"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestServerKilled_LosesAndRepeatsNoWrite(t *testing.T) {
	load := newWorkload(t)
	load.process.Start()

	load.runAcrossFault(load.process.Address, func() {
		require.Error(t, load.process.Stop(os.Kill))
		load.process.Start()
	})

	load.requireEachWriteStoredOnce()
}

func TestServerTerminated_ExitsCleanlyUnderLoad(t *testing.T) {
	load := newWorkload(t)
	load.process.Start()
	var exitErr error

	load.runAcrossFault(load.process.Address, func() {
		exitErr = load.process.Stop(syscall.SIGTERM)
		load.process.Start()
	})

	assert.NoError(t, exitErr)
}

func applyModeUntilDrops(t *testing.T, faultProxy *proxy, mode proxyMode) {
	faultProxy.setMode(mode)
	testkit.WaitUntil(t, func() bool { return faultProxy.droppedCount.Load() >= 30 })
	faultProxy.setMode(forwardTraffic)
}

func startWithDatabaseProxy(t *testing.T, load *workload) *proxy {
	direct, err := pgconn.ParseConfig(load.process.Settings["DATABASE_URL"])
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(direct.Host, direct.Port)
	databaseProxy := startProxy(t, network, address)
	proxiedURL := url.URL{Scheme: "postgres", User: url.UserPassword(direct.User, direct.Password), Host: databaseProxy.address, Path: direct.Database}
	load.process.Settings["DATABASE_URL"] = proxiedURL.String()
	load.process.Start()
	return databaseProxy
}

func TestPostgreSQLUnreachable_FailsReadiness(t *testing.T) {
	load := newWorkload(t)
	startWithDatabaseProxy(t, load).setMode(refuseConnections)

	response := load.process.CallRoute("", http.MethodGet, "/readyz", nil)

	testkit.RequireRefusal(t, http.StatusServiceUnavailable, "database_unavailable", response)
}

func TestPostgreSQLConnectionsDropped_LosesAndRepeatsNoWrite(t *testing.T) {
	load := newWorkload(t)
	databaseProxy := startWithDatabaseProxy(t, load)

	load.runAcrossFault(load.process.Address, func() { applyModeUntilDrops(t, databaseProxy, refuseConnections) })

	load.requireEachWriteStoredOnce()
}

func TestResponsesDroppedAfterCommit_LosesAndRepeatsNoWrite(t *testing.T) {
	load := newWorkload(t)
	load.process.Start()
	apiProxy := startProxy(t, "tcp", load.process.Address)

	load.runAcrossFault(apiProxy.address, func() { applyModeUntilDrops(t, apiProxy, dropResponses) })

	load.requireEachWriteStoredOnce()
}

func startWithRedisProxy(t *testing.T, load *workload) *proxy {
	redisURL, err := url.Parse(load.process.Settings["REDIS_URL"])
	require.NoError(t, err)
	redisProxy := startProxy(t, "tcp", redisURL.Host)
	redisURL.Host = redisProxy.address
	load.process.Settings["REDIS_URL"] = redisURL.String()
	load.process.Start()
	return redisProxy
}

func TestRedisStopped_LosesAndRepeatsNoWrite(t *testing.T) {
	load := newWorkload(t)
	redisProxy := startWithRedisProxy(t, load)

	load.runAcrossFault(load.process.Address, func() { redisProxy.setMode(refuseConnections) })

	load.requireEachWriteStoredOnce()
}

func TestRedisStopped_SendsPushWhenItReturns(t *testing.T) {
	load := newWorkload(t)
	redisProxy := startWithRedisProxy(t, load)
	reader, err := load.process.DialSocket(load.players[1].Token)
	require.NoError(t, err)
	redisProxy.setMode(refuseConnections)
	testkit.WaitUntil(t, func() bool { return strings.Contains(load.process.Log.String(), "REDIS_URL") })
	load.PostAshMessage(load.players[0], "Hello")

	redisProxy.setMode(forwardTraffic)

	assert.Equal(t, "Player 0: Hello", testkit.ReadPayload[api.Push](reader, "push").Body)
}

func startWithHangingSMTP(t *testing.T, load *workload) (*testkit.SMTPServer, *proxy) {
	inbox := testkit.StartSMTPServer(t)
	smtpProxy := startProxy(t, "tcp", inbox.Address)
	smtpProxy.setMode(discardTraffic)
	load.process.Settings["SMTP_URL"] = "smtp://" + smtpProxy.address
	load.process.Start()
	return inbox, smtpProxy
}

func TestSMTPHanging_DelaysOnlyEmail(t *testing.T) {
	load := newWorkload(t)
	inbox, smtpProxy := startWithHangingSMTP(t, load)

	load.runAcrossFault(load.process.Address, func() { load.UpdateAshBirchFixture("--venue", "Oak Park") })
	smtpProxy.setMode(forwardTraffic)

	load.requireEachWriteStoredOnce()
	testkit.WaitUntil(t, func() bool { return len(inbox.List()) == posterCount })
}

func TestSMTPHanging_FailsCodeRequestWithItsCause(t *testing.T) {
	load := newWorkload(t)
	startWithHangingSMTP(t, load)

	response := load.process.CallRoute("", http.MethodPost, "/auth/code/request", api.EmailCodeRequest{Email: "joan@example.org"})

	testkit.RequireRefusal(t, http.StatusServiceUnavailable, "mail_unavailable", response)
}
