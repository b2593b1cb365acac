// Package app wires the server together. Its entry points differ only in the Options that they pass.
package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/hr"
	"sunwright/server/internal/httpapi"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/live"
	"sunwright/server/internal/mail"
	"sunwright/server/internal/modules"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/outbox"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/worker"
)

// Options are the settings and adapters of an App.
type Options struct {
	DatabaseURL    string
	RedisURL       string
	JWTSecret      string
	EncryptionKeys []string
	TrustedProxies []string
	MailSender     mail.Sender
	ObjectStore    objectstore.Store
	Limits         identity.Limits
	// PasswordCost is the bcrypt cost.
	PasswordCost int
	// PollInterval is how often the worker checks for work.
	PollInterval time.Duration
	// Now is the clock.
	Now func() time.Time
}

// App is one instance of the server.
type App struct {
	handler http.Handler
	store   *database.Store
	broker  *live.Broker
	hub     *live.Hub
	worker  *worker.Worker
}

// New migrates the database, checks the encryption keys and builds the services. Serve releases them.
func New(ctx context.Context, options Options) (*App, error) {
	broker, err := live.NewBroker(options.RedisURL)
	if err != nil {
		return nil, err
	}
	store, err := openStore(ctx, options.EncryptionKeys,
		database.Options{URL: options.DatabaseURL, Now: options.Now, Publish: broker.Publish})
	if err != nil {
		return nil, errors.Join(err, broker.Close())
	}
	app := &App{store: store, broker: broker}
	if err := app.buildServices(options); err != nil {
		return nil, errors.Join(err, broker.Close(), store.Close())
	}
	return app, nil
}

func (a *App) buildServices(options Options) error {
	identityService, err := identity.NewService(a.store, identity.Options{
		Secret: []byte(options.JWTSecret), PasswordCost: options.PasswordCost, Limits: options.Limits, LinkEmployee: hr.LinkEmployee,
	})
	if err != nil {
		return err
	}
	photoService := photos.NewService(a.store, options.ObjectStore)
	a.hub = live.NewHub(identityService, options.Now)
	a.handler, err = httpapi.NewHandler(httpapi.Dependencies{
		Store: a.store, Engine: syncengine.NewEngine(a.store, modules.All...), Identity: identityService, Photos: photoService, Hub: a.hub,
	}, options.TrustedProxies)
	if err != nil {
		return err
	}
	a.worker, err = worker.Start(worker.Options{
		RedisURL: options.RedisURL, Store: a.store, PeriodicJobs: listPeriodicJobs(photoService), PollInterval: options.PollInterval,
		Outbox: outbox.NewProcessor(a.store, mail.NewOutboxHandler(options.MailSender), photoService.NewOutboxHandler()),
	})
	return err
}

// Serve handles requests on listener until ctx ends. It then finishes the requests and jobs in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The loops outlive ctx, so that the last requests still publish their live events.
	loopCtx, stopLoops := context.WithCancel(context.WithoutCancel(ctx))
	var loops sync.WaitGroup
	loops.Go(func() { a.broker.SendEvents(loopCtx) })
	loops.Go(func() { a.broker.ReceiveEvents(loopCtx, a.hub) })
	loops.Go(func() { a.worker.DispatchOutbox(loopCtx) })

	err := serveHTTP(ctx, listener, a.handler)
	stopLoops()
	loops.Wait()
	return errors.Join(err, a.worker.Close(), a.broker.Close(), a.store.Close())
}

// AddRoute serves handler beside the API. pattern has the syntax of http.ServeMux. Call it before Serve.
func (a *App) AddRoute(pattern string, handler http.Handler) {
	mux := http.NewServeMux()
	mux.Handle("/", a.handler)
	mux.Handle(pattern, handler)
	a.handler = mux
}
