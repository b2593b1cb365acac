<resources>
    <color name="primary">#8DB8FF</color>
</resources>
