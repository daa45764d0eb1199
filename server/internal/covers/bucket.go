// Package covers copies cover art from the platforms to an S3 bucket and serves
// it from there, so that a cover survives a takedown.
package covers

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"net/http"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/samber/lo"
)

// Config locates the bucket.
type Config struct {
	// Endpoint is the URL of an S3-compatible store, or empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	BucketName      string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Bucket stores covers under keys of the form "<account ID>/<random text>".
type Bucket struct {
	name        *string
	storage     *s3.Client
	imageClient *http.Client
}

// NewBucket returns a bucket that downloads images through imageTransport.
func NewBucket(config Config, imageTransport http.RoundTripper) *Bucket {
	return &Bucket{
		name: &config.BucketName,
		storage: s3.New(s3.Options{
			BaseEndpoint: lo.EmptyableToPtr(config.Endpoint),
			UsePathStyle: config.Endpoint != "",
			Region:       config.Region,
			Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
			// Some S3-compatible stores reject checksum trailers.
			RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
			ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		}),
		imageClient: &http.Client{Transport: imageHostTransport{imageTransport}, Timeout: downloadTimeout},
	}
}

// CopyCover stores the image at imageURL and returns its key.
func (bucket *Bucket) CopyCover(ctx context.Context, accountID, imageURL string) (string, error) {
	image, err := bucket.DownloadImage(ctx, imageURL)
	if err != nil {
		return "", err
	}
	key := accountID + "/" + rand.Text()
	_, err = bucket.storage.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      bucket.name,
		Key:         &key,
		Body:        bytes.NewReader(image.Data),
		ContentType: &image.ContentType,
	})
	if err != nil {
		return "", fmt.Errorf("store cover for account %s: %w", accountID, err)
	}
	return key, nil
}

// DeleteCover deletes the cover with key. A missing cover is not an error.
func (bucket *Bucket) DeleteCover(ctx context.Context, key string) error {
	if _, err := bucket.storage.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: bucket.name, Key: &key}); err != nil {
		return fmt.Errorf("delete cover: %w", err)
	}
	return nil
}

// DeleteAccountCovers deletes every cover of an account.
func (bucket *Bucket) DeleteAccountCovers(ctx context.Context, accountID string) error {
	pages := s3.NewListObjectsV2Paginator(bucket.storage, &s3.ListObjectsV2Input{Bucket: bucket.name, Prefix: new(accountID + "/")})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list covers of account %s: %w", accountID, err)
		}
		for _, object := range page.Contents {
			if err := bucket.DeleteCover(ctx, *object.Key); err != nil {
				return err
			}
		}
	}
	return nil
}
